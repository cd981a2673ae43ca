import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type Day, localDay, MINUTE_MS } from '@/domain/schedule/day';

// Polled, because a timer set for midnight misses a change of clock or zone.
const watchCalendar = (onChange: () => void): (() => void) => {
  const timer = setInterval(onChange, MINUTE_MS / 4);
  const waking = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
};

export const useToday = (): Day =>
  useSyncExternalStore(watchCalendar, () => localDay(Date.now()));
