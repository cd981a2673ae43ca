import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/**
 * True for a moment after `phase` changes. A button that has just taken
 * another's place is disabled that long, so a double tap presses only one.
 */
export const useTapGuard = (phase: string): boolean => {
  const [settledPhase, setSettledPhase] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledPhase(phase), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [phase]);
  return settledPhase !== phase;
};
