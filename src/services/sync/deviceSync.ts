import { openAuthSessionAsync } from 'expo-web-browser';
import type { Library } from '@/services/library/library';
import type { ShowSignIn } from './cloudkit/cloudKitStore';
import { deviceVault, signInCallback } from './cloudkit/deviceSignIn';
import type { SyncEngine } from './syncEngine';
import { cloudKitSettings } from './syncSettings';

const showSignIn: ShowSignIn = async (address) => {
  const callback = signInCallback(cloudKitSettings.container);
  const result = await openAuthSessionAsync(address, callback);
  return result.type === 'success' ? result.url : null;
};

const openEngine = (library: Library): SyncEngine => {
  // Required here, so that start-up pays for none of it.
  const { createSyncEngine } =
    require('./syncEngine') as typeof import('./syncEngine');
  const { createCloudKitStore } =
    require('./cloudkit/cloudKitStore') as typeof import('./cloudkit/cloudKitStore');
  return createSyncEngine(
    library,
    createCloudKitStore(cloudKitSettings, deviceVault, showSignIn),
  );
};

export const syncOpener = (library: Library): (() => SyncEngine) => {
  let engine: SyncEngine | undefined;
  return () => {
    engine ??= openEngine(library);
    return engine;
  };
};
