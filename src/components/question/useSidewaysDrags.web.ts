import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

/**
 * Keeps sideways drags from the browser, while text still scrolls. Chrome would
 * take a swipe for a fling, and swallow the tap that follows it.
 */
export const useSidewaysDrags = (surface: RefObject<View | null>): void =>
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    let start: Touch | undefined;
    const begin = ({ touches }: TouchEvent): void => {
      start = touches[0];
    };
    const move = (event: TouchEvent): void => {
      const at = event.touches[0];
      if (!start || !at || !event.cancelable) return;
      const across = Math.abs(at.clientX - start.clientX);
      if (across > Math.abs(at.clientY - start.clientY)) event.preventDefault();
    };
    element.addEventListener('touchstart', begin, options);
    element.addEventListener('touchmove', move, options);
    return () => listening.abort();
  }, [surface]);
