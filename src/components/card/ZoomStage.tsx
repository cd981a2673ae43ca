import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors } from '@/tokens/colors';
import { radius } from '@/tokens/scales';
import { StagePicture } from './StagePicture';
import { useBrowserInput } from './useBrowserInput';
import type { StageControl } from './useStage';
import { type Finger, useStageGesture } from './useStageGesture';

interface Props {
  control: StageControl;
  finger?: Finger;
  /** Drawn at `control.sizes.picture`; it zooms and pans. */
  children: ReactNode;
  /** Above the picture, in stage points; its buttons take their own taps. */
  overlay?: ReactNode;
  style?: ViewProps['style'];
}

/** The cream card on which a picture is pinched and panned. */
export const ZoomStage = ({
  control,
  finger,
  children,
  overlay,
  style,
}: Props): ReactElement => {
  const gesture = useStageGesture(control, finger);
  const surface = useRef<View>(null);
  useBrowserInput(surface, control);
  return (
    <View
      ref={surface}
      testID="zoom-stage"
      style={[styles.card, style]}
      onLayout={control.onLayout}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <StagePicture control={control}>{children}</StagePicture>
        </View>
      </GestureDetector>
      {overlay}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.paper,
  },
});
