import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { openTestLibrary } from '@/testing/testLibrary';
import { syncOpener } from './deviceSync';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('./syncSettings', () => ({
  cloudKitSettings: { origin: 'test:', container: 'iCloud.app.Coverslip' },
}));

const CALLBACK = 'cloudkit-icloud.app.coverslip://signed-in';

test('keeps the sheet’s token in secure storage until sync is off', async () => {
  globalThis.fetch = async () => ({
    headers: new Map(),
    json: async () => ({
      serverErrorCode: 'AUTHENTICATION_REQUIRED',
      redirectURL: 'test:sign-in',
    }),
  });
  const engine = syncOpener(await openTestLibrary())();

  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  await engine.signIn();
  expect(openAuthSessionAsync).toHaveBeenCalledWith('test:sign-in', CALLBACK);
  expect(SecureStore.setItemAsync).not.toHaveBeenCalled();

  const url = `${CALLBACK}?ckWebAuthToken=a%2Bb%3D`;
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url });
  await engine.signIn();
  const [key, ...saved] = SecureStore.setItemAsync.mock.lastCall;
  expect(saved).toEqual(['a+b=', { keychainAccessible: 'this device' }]);

  await engine.turnOff();
  expect(SecureStore.deleteItemAsync.mock.lastCall[0]).toBe(key);
});
