import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('NetInfo does not probe a third party', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('NetInfo’s isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribeToNetwork(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s is reported as foreground: %s', (state, expected) => {
  const listener = jest.fn();
  connectivity.subscribeToForeground(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('returning to the foreground reads the network state again', () => {
  connectivity.subscribeToForeground(jest.fn());
  NetInfo.refresh.mockClear();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
