import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { SideContent } from '@/domain/library/records';
import { colors } from '@/tokens/colors';
import { radius, sizes, space } from '@/tokens/scales';
import { textStyles } from '@/tokens/type';

interface Props {
  content: SideContent;
  /** The answer panel, once revealed. */
  children: ReactNode;
}

// Generous guesses at the panel's parts; where they fall short, it scrolls.
const FRAME_PT = 2 * space.lg + 2;
const IMAGES_PT = 96;
const PLAYER_PT = 72;
const LETTER_PT = 8.5;

const heightOf = (
  { text, imageUris, audioUri, moreAudioUris }: SideContent,
  width: number,
  fontScale: number,
): number => {
  const lineWidth = Math.min(width, sizes.column) - 2 * FRAME_PT;
  const perLine = lineWidth / (LETTER_PT * fontScale);
  const lines = (text?.split('\n') ?? []).reduce(
    (sum, line) => sum + Math.max(1, Math.ceil(line.length / perLine)),
    0,
  );
  return (
    FRAME_PT +
    lines * textStyles.body.lineHeight * fontScale +
    (imageUris.length > 0 ? IMAGES_PT : 0) +
    (Number(audioUri !== null) + moreAudioUris.length) * PLAYER_PT
  );
};

/**
 * Room for the extras, kept from the start: Reveal then neither moves the
 * image nor hides any of it.
 */
export const ExtrasSlot = ({ content, children }: Props): ReactElement => {
  const { width, fontScale } = useWindowDimensions();
  const height = heightOf(content, width, Math.min(2, fontScale));
  return (
    <View style={[styles.slot, { height }]}>
      {children ?? (
        <View style={styles.waiting}>
          <AppText kind="caption" color="textHint" centered>
            More shows here
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  slot: { maxHeight: '45%' },
  waiting: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
});
