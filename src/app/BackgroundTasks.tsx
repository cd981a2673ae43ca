import type { ReactNode } from 'react';
import { useLibraryUpkeep } from './useLibraryUpkeep';
import { useUnlockUpkeep } from './useUnlockUpkeep';

/** What runs for as long as the app does, whichever screen is open. */
export const BackgroundTasks = (): ReactNode => {
  useLibraryUpkeep();
  useUnlockUpkeep();
  return null;
};
