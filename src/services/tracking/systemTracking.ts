import type { SystemTracking } from './tracking';

/** Only iOS has one. On Android the library says "granted" without asking. */
export const systemTracking: SystemTracking | null = null;
