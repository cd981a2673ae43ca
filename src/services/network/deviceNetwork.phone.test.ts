import NetInfo from '@react-native-community/netinfo';
import { openDeviceNetwork } from './deviceNetwork';

test('never lets NetInfo probe a host', () => {
  openDeviceNetwork();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('takes a connection state of %s as online: %s', async (isConnected, is) => {
  const network = openDeviceNetwork();
  const state = { isConnected, isInternetReachable: false };
  NetInfo.refresh.mockResolvedValueOnce(state);
  expect(await network.isOnline()).toBe(is);

  const listener = jest.fn();
  network.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(is);
});
