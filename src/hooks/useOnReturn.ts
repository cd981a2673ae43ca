import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { showProblem } from '@/state/prompts';

/** Runs `job` now and whenever the app comes back, as from system settings. */
export const useOnReturn = (job: () => Promise<unknown>): void => {
  const run = useEffectEvent(() => void job().catch(showProblem));
  useEffect(() => {
    run();
    const waking = AppState.addEventListener('change', (state) => {
      if (state === 'active') run();
    });
    return () => waking.remove();
  }, []);
};
