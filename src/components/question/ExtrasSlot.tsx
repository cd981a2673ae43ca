import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { SideContent } from '@/domain/library/records';
import { colors } from '@/tokens/colors';
import { radius, sizes, space } from '@/tokens/scales';
import { textStyles } from '@/tokens/type';

interface Props {
  content: SideContent;
  /** A basic card's whole answer, whose size must not hint at it. */
  isMain: boolean;
  /** The answer panel, once revealed. */
  children: ReactNode;
}

// Generous guesses at the panel's parts; where they fall short, it scrolls.
const FRAME_PT = 2 * space.lg + 2;
const IMAGES_PT = 80;
const PLAYER_PT = 70;
const SHORT_SCREEN_PT = 700;
const LETTER_PT = 8.5;

const heightOf = (
  { text, imageUris, audioUri, moreAudioUris }: SideContent,
  width: number,
  fontScale: number,
): number => {
  const lineWidth = Math.min(width, sizes.column) - 2 * FRAME_PT;
  const isBeside = imageUris.length === 1;
  const perLine =
    (lineWidth - (isBeside ? IMAGES_PT : 0)) / (LETTER_PT * fontScale);
  const lines = (text?.split('\n') ?? []).reduce(
    (sum, line) => sum + Math.max(1, Math.ceil(line.length / perLine)),
    0,
  );
  const words = lines * textStyles.body.lineHeight * fontScale;
  const images = imageUris.length > 0 ? IMAGES_PT : 0;
  return (
    FRAME_PT +
    (isBeside ? Math.max(words, images) : words + images) +
    (audioUri !== null || moreAudioUris.length > 0 ? PLAYER_PT : 0)
  );
};

/**
 * Room for the extras, kept from the start: Reveal then neither moves the
 * image nor hides any of it.
 */
export const ExtrasSlot = ({
  content,
  isMain,
  children,
}: Props): ReactElement => {
  const { width, height, fontScale } = useWindowDimensions();
  const room: ViewStyle = isMain
    ? styles.half
    : {
        height: heightOf(content, width, Math.min(2, fontScale)),
        maxHeight: height < SHORT_SCREEN_PT ? '38%' : '42%',
      };
  return (
    <View style={room}>
      {children ?? (
        <View style={styles.waiting}>
          <AppText kind="caption" color="textHint" centered>
            {isMain ? 'The answer shows here' : 'Extras show here'}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  half: { height: '48%' },
  waiting: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
});
