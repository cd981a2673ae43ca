import { type ReactElement, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AnswerPanel } from '@/components/answer/AnswerPanel';
import { AppText } from '@/components/ui/AppText';
import type { SideContent } from '@/domain/library/records';
import { hasContent } from '@/domain/library/sideContent';
import { space } from '@/tokens/scales';
import { Paper } from './Paper';
import { useSidewaysDrags } from './useSidewaysDrags';
import { type OnSwipe, useSwipe } from './useSwipe';

interface Props {
  front: SideContent;
  turn: number;
  autoplays: boolean;
  isActive: boolean;
  onSwipe: OnSwipe | undefined;
}

const LONG_TEXT = 120;

/** A basic card's front: its words on the paper, its media below. */
export const BasicFace = ({
  front,
  turn,
  autoplays,
  isActive,
  onSwipe,
}: Props): ReactElement => {
  const { offset, drag, release } = useSwipe(turn, onSwipe);
  const surface = useRef<View>(null);
  useSidewaysDrags(surface);
  const media = useMemo(() => ({ ...front, text: null }), [front]);
  const words = front.text?.trim() || '?';
  const isLong = words.length > LONG_TEXT;
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-space.md, space.md])
        .failOffsetY([-space.xl, space.xl])
        .onUpdate(({ translationX }) => {
          'worklet';
          drag(translationX);
        })
        .onEnd(({ translationX, translationY }, isSuccess) => {
          'worklet';
          release(isSuccess ? translationX : 0, translationY);
        }),
    [drag, release],
  );
  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View ref={surface} collapsable={false} style={styles.front}>
          <Paper offset={offset} isSwipeable={onSwipe !== undefined}>
            <ScrollView
              tabIndex={0}
              style={styles.scroller}
              contentContainerStyle={styles.words}
            >
              <AppText
                kind={isLong ? 'name' : 'title'}
                color="ink"
                centered={!isLong}
              >
                {words}
              </AppText>
            </ScrollView>
          </Paper>
        </View>
      </GestureDetector>
      {hasContent(media) ? (
        <AnswerPanel
          key={turn}
          isMain
          content={media}
          autoplays={autoplays}
          isActive={isActive}
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  front: { flex: 1, minHeight: '20%' },
  // The browser's rule is set anew at each scroller.
  scroller: { touchAction: 'pan-y' } as object,
  words: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
