import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { StageControl } from './useStage';

/** A phone has no wheel, and no browser gestures to hold back. */
export const useBrowserInput = (
  _surface: RefObject<View | null>,
  _control: StageControl,
): void => undefined;
