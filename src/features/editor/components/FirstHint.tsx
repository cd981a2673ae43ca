import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Row } from '@/components/ui/Row';
import { colors } from '@/tokens/colors';
import { radius, space } from '@/tokens/scales';

/** Over the foot of a bare picture. Strokes pass through it. */
export const FirstHint = (): ReactElement => (
  <Row style={styles.hint}>
    <Glyph icon={Highlighter} color="gold" size={14} />
    <AppText kind="small" style={styles.words}>
      Swipe along a label, or drag a box
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    maxWidth: '94%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1 },
});
