import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from './network';

// An unknown state counts as online: the request itself will tell.
const isOnline = ({ isConnected }: NetInfoState): boolean =>
  isConnected !== false;

export const openDeviceNetwork = (): Network => {
  // Left on, this check calls a Google host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` answers from a cache that iOS lets go stale in the background.
    isOnline: async () => isOnline(await NetInfo.refresh()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
};
