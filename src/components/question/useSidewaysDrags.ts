import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone no browser competes for them. */
export const useSidewaysDrags = (_surface: RefObject<View | null>): void =>
  undefined;
