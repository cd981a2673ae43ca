import type { Billing } from './billing';
import { type StandInLedger, standInBilling } from './standInBilling';

export const openDeviceBilling = (): Billing =>
  standInBilling(localStorage as StandInLedger);
