import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import type { SystemTracking } from './tracking';

const CONSENTS = {
  granted: 'allowed',
  denied: 'denied',
  undetermined: 'unknown',
} as const;

export const systemTracking: SystemTracking = {
  status: async () => CONSENTS[(await getTrackingPermissionsAsync()).status],
  ask: async () => CONSENTS[(await requestTrackingPermissionsAsync()).status],
};
