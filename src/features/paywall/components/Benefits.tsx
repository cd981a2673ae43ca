import Cloud from 'lucide-react-native/icons/cloud';
import FileDown from 'lucide-react-native/icons/file-down';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { FREE_IMPORT_GAP_DAYS, FREE_QUESTIONS } from '@/domain/quota/quota';
import { isSyncSetUp } from '@/services/sync/syncSettings';
import { colors } from '@/tokens/colors';
import { radius, space } from '@/tokens/scales';

const SYNC = {
  icon: Cloud,
  title: 'Cloud sync',
  detail:
    Platform.OS === 'ios'
      ? 'Between your devices, through your own iCloud.'
      : 'Between your devices, through your own iCloud. It needs an Apple ID.',
};

const BENEFITS = [
  {
    icon: Layers,
    title: 'Unlimited questions',
    detail: `The free tier holds ${FREE_QUESTIONS}.`,
  },
  {
    icon: FileDown,
    title: 'Unlimited apkg imports',
    detail: `The free tier allows one every ${FREE_IMPORT_GAP_DAYS} days.`,
  },
  ...(isSyncSetUp ? [SYNC] : []),
];

export const Benefits = (): ReactElement => (
  <Panel style={styles.list}>
    {BENEFITS.map(({ icon, title, detail }) => (
      <Row key={title} accessible style={styles.benefit}>
        <View style={styles.disc}>
          <Glyph icon={icon} color="gold" />
        </View>
        <View style={styles.words}>
          <AppText kind="name">{title}</AppText>
          <AppText kind="caption" color="textSoft">
            {detail}
          </AppText>
        </View>
      </Row>
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  list: { gap: space.lg },
  benefit: { gap: space.md },
  disc: {
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.goldFill,
  },
  words: { flex: 1 },
});
