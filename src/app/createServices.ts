import { randomUUID } from 'expo-crypto';
import { openDeviceBilling } from '@/services/billing/deviceBilling';
import { openDeviceDatabase } from '@/services/database/deviceDatabase';
import { openLibrary } from '@/services/library/library';
import { openDeviceFiles } from '@/services/media/deviceFiles';
import { openDeviceNetwork } from '@/services/network/deviceNetwork';
import type { Services } from '@/state/services';

/** The one place that picks each service's implementation. */
export const createServices = async (): Promise<Services> => {
  const [connection, files] = await Promise.all([
    openDeviceDatabase(),
    openDeviceFiles(),
  ]);
  const library = await openLibrary({
    connection,
    files,
    now: () => Date.now(),
    newId: randomUUID,
  });
  return {
    billing: openDeviceBilling(),
    network: openDeviceNetwork(),
    library,
  };
};
