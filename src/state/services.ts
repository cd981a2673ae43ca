import { createContext, useContext } from 'react';
import type { Billing } from '@/services/billing/billing';
import type { Library } from '@/services/library/library';
import type { Network } from '@/services/network/network';

export interface Services {
  library: Library;
  network: Network;
  billing: Billing;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('The services are not open yet');
  return services;
};
