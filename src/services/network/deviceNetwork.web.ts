import type { Network } from './network';

export const openDeviceNetwork = (): Network => ({
  isOnline: async () => navigator.onLine,
  subscribe: (listener) => {
    const stop = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), {
        signal: stop.signal,
      });
    }
    return () => stop.abort();
  },
});
