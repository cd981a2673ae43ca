import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/tokens/colors';
import { radius, space } from '@/tokens/scales';
import { AppText } from './AppText';
import { Glyph, type LucideIcon } from './Glyph';
import { Panel } from './Panel';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty or failed state that stands in for a screen's content. */
export const Notice = ({
  icon,
  title,
  message,
  children,
}: Props): ReactElement => (
  <View style={styles.middle}>
    <Panel style={styles.panel}>
      <View style={styles.disc}>
        <Glyph icon={icon} color="gold" size={28} />
      </View>
      <AppText role="heading" kind="heading" centered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSoft" centered>
          {message}
        </AppText>
      ) : null}
      {children}
    </Panel>
  </View>
);

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  panel: { padding: space.xl },
  disc: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.goldFill,
  },
});
