import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StoredImage } from '@/components/media/StoredImage';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { colors } from '@/tokens/colors';
import { radius } from '@/tokens/scales';

export const THUMBNAIL_SIDE = 68;

interface Props extends Omit<TappableProps, 'children'> {
  path: string;
  label: string;
  /** Left out where it is not one of a choice. */
  isChosen?: boolean;
}

export const Thumbnail = ({
  path,
  label,
  isChosen,
  style,
  ...rest
}: Props): ReactElement => (
  <Tappable
    aria-label={label}
    aria-pressed={isChosen}
    accessibilityState={{ selected: isChosen }}
    style={[
      styles.tile,
      isChosen !== undefined && styles.choice,
      isChosen && styles.chosen,
      style,
    ]}
    {...rest}
  >
    <StoredImage path={path} contentFit="contain" style={styles.picture} />
  </Tappable>
);

const styles = StyleSheet.create({
  tile: { width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE },
  choice: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.gold },
  picture: { flex: 1, borderRadius: radius.md },
});
