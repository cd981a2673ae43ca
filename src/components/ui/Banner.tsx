import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/tokens/colors';
import { radius, space } from '@/tokens/scales';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Row } from './Row';

const ICONS = { warning: Info, danger: TriangleAlert, success: CircleCheck };

export type BannerTone = keyof typeof ICONS;

interface Props {
  message: string;
  tone?: BannerTone;
  /** A button at the right. */
  children?: ReactNode;
}

export const Banner = ({
  message,
  tone = 'warning',
  children,
}: Props): ReactElement => (
  <Row
    role={tone === 'danger' ? 'alert' : 'status'}
    aria-live="polite"
    style={[styles.banner, { backgroundColor: colors[`${tone}Fill`] }]}
  >
    <Glyph icon={ICONS[tone]} color={tone} size={18} />
    <AppText kind="caption" color={tone} style={styles.message}>
      {message}
    </AppText>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderRadius: radius.lg },
  message: { flex: 1, paddingVertical: space.md },
});
