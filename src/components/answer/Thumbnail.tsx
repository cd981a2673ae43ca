import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StoredImage } from '@/components/media/StoredImage';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { radius } from '@/tokens/scales';

const SIDE = 68;

interface Props extends Omit<TappableProps, 'children'> {
  path: string;
  label: string;
}

export const Thumbnail = ({
  path,
  label,
  style,
  ...rest
}: Props): ReactElement => (
  <Tappable aria-label={label} style={[styles.tile, style]} {...rest}>
    <StoredImage path={path} contentFit="contain" style={styles.picture} />
  </Tappable>
);

const styles = StyleSheet.create({
  tile: { width: SIDE, height: SIDE },
  picture: { flex: 1, borderRadius: radius.md },
});
