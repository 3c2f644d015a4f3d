import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../src/services/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = { type: 'wifi', isInternetReachable: true };
const CELLULAR = { type: 'cellular', isInternetReachable: true };
const PROBING = { type: 'wifi', isInternetReachable: null };
const UNREACHABLE = { type: 'wifi', isInternetReachable: false };

test.each([
  ['ignores a repeated state', [WIFI, WIFI], [true]],
  ['waits for the result of a probe', [PROBING, UNREACHABLE], [false]],
  ['reports a returning connection', [UNREACHABLE, WIFI], [false, true]],
  ['reports a change of network', [WIFI, CELLULAR], [true, true]],
])('%s', (_name, states, expectedValues) => {
  const listener = jest.fn();
  createNetwork('https://localhost').subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  states.forEach(state => emitState(state));

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});
