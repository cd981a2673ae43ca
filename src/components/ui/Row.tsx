import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/tokens/scales';

interface Props extends ViewProps {
  /** Pushes the first and last child to the ends, wrapping when they must. */
  spread?: boolean;
}

export const Row = ({ spread, style, ...rest }: Props): ReactElement => (
  <View style={[styles.row, spread && styles.spread, style]} {...rest} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
