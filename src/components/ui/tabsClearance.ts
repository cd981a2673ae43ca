import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { space } from '@/tokens/scales';

/** The padding that lets a list scroll clear of the floating tabs, if any. */
export const useTabsClearance = (): number => {
  const height = useContext(BottomTabBarHeightContext);
  return height === undefined ? 0 : height + space.lg;
};
