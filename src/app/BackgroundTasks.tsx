import type { ReactNode } from 'react';
import { useImportUpkeep } from './useImportUpkeep';
import { useLibraryUpkeep } from './useLibraryUpkeep';
import { useMeasurement } from './useMeasurement';
import { useReminderUpkeep } from './useReminderUpkeep';
import { useSyncUpkeep } from './useSyncUpkeep';
import { useUnlockUpkeep } from './useUnlockUpkeep';
import { useWidgetUpkeep } from './useWidgetUpkeep';

/** What runs for as long as the app does, whichever screen is open. */
export const BackgroundTasks = (): ReactNode => {
  useLibraryUpkeep();
  useImportUpkeep();
  useMeasurement();
  useReminderUpkeep();
  useWidgetUpkeep();
  useUnlockUpkeep();
  useSyncUpkeep();
  return null;
};
