import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { sizes, space } from '@/tokens/scales';
import { useTextScale } from './useTextScale';

interface Props {
  hideOthers: boolean;
  /** Shown in the place of the Answer button until Reveal. */
  note: string | undefined;
  onUndo: (() => void) | undefined;
  onHideOthers: (() => void) | undefined;
  onEditAnswer: (() => void) | undefined;
}

// Past this the words would wrap, and a taller row would move the image.
const LARGEST_WORDED_SCALE = 1.05;

export const CardTools = ({
  hideOthers,
  note,
  onUndo,
  onHideOthers,
  onEditAnswer,
}: Props): ReactElement => {
  const { scale, probe } = useTextScale();
  const hasWords = scale <= LARGEST_WORDED_SCALE;
  const hide = {
    label: 'Hide others',
    icon: hideOthers ? EyeOff : Eye,
    role: 'switch',
    'aria-checked': hideOthers,
    onPress: onHideOthers,
  } as const;
  const answer = {
    label: 'Answer',
    icon: MessageSquareText,
    onPress: onEditAnswer,
  };
  return (
    <Row style={styles.tools}>
      {probe}
      <RoundButton
        icon={Undo2}
        label="Undo"
        disabled={!onUndo}
        onPress={onUndo}
      />
      {onHideOthers && hasWords ? (
        <PillButton
          {...hide}
          size="small"
          tone={hideOthers ? 'chosen' : 'bare'}
          style={styles.pill}
        />
      ) : null}
      {onHideOthers && !hasWords ? (
        <RoundButton {...hide} fill={hideOthers ? 'goldFill' : 'clear'} />
      ) : null}
      <View style={styles.rest}>
        {note && hasWords && !onEditAnswer ? (
          <AppText
            kind="small"
            color="textSoft"
            numberOfLines={2}
            style={styles.note}
          >
            {note}
          </AppText>
        ) : null}
      </View>
      {onEditAnswer && hasWords ? (
        <PillButton {...answer} size="small" tone="link" style={styles.pill} />
      ) : null}
      {onEditAnswer && !hasWords ? (
        <RoundButton {...answer} color="gold" />
      ) : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  tools: { minHeight: sizes.target, gap: 0 },
  pill: { flexShrink: 1 },
  rest: { flex: 1 },
  note: { textAlign: 'right', paddingRight: space.xs },
});
