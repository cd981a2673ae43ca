import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StoredImage } from '@/components/media/StoredImage';
import { AppText } from '@/components/ui/AppText';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { colors } from '@/tokens/colors';
import { radius, space } from '@/tokens/scales';

export const THUMBNAIL_SIDE = 68;

interface Props extends Omit<TappableProps, 'children'> {
  path: string;
  label: string;
  /** Left out where it is not one of a choice. */
  isChosen?: boolean;
  /** How many further pictures it stands for. */
  more?: number;
}

export const Thumbnail = ({
  path,
  label,
  isChosen,
  more = 0,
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
    {more > 0 ? (
      <AppText kind="actionSmall" style={styles.more}>
        +{more}
      </AppText>
    ) : null}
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
  more: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.ink,
  },
  picture: { flex: 1, borderRadius: radius.md },
});
