import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/tokens/colors';
import { radius, space } from '@/tokens/scales';

export const Panel = ({ style, ...rest }: ViewProps): ReactElement => (
  <View style={[styles.panel, style]} {...rest} />
);

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.xxl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
});
