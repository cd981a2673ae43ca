import { useSyncExternalStore } from 'react';
import { rootNavigation } from './rootNavigation';

/** The name of the screen in front, for code that is outside every screen. */
export const frontRoute = (): string | undefined =>
  rootNavigation.isReady() ? rootNavigation.getCurrentRoute()?.name : undefined;

const watchRoutes = (onChange: () => void): (() => void) => {
  const stopReady = rootNavigation.addListener('ready', onChange);
  const stopState = rootNavigation.addListener('state', onChange);
  return () => {
    stopReady();
    stopState();
  };
};

export const useFrontRoute = (): string | undefined =>
  useSyncExternalStore(watchRoutes, frontRoute);
