import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../../src/Device/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const STATES = {
  unknown: { type: 'unknown', isConnected: null },
  none: { type: 'none', isConnected: false },
  wifi: { type: 'wifi', isConnected: true },
  noData: { type: 'cellular', isConnected: true, isInternetReachable: false },
};

test('never probes the internet', () => {
  createNetwork();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  ['a launch with no network is offline', ['none'], [false]],
  ['an unknown network is online', ['unknown'], [true]],
  ['a line with no data left is online', ['noData'], [true]],
  ['a repeated state is reported once', ['wifi', 'wifi'], [true]],
  ['a move to another network is reported', ['wifi', 'noData'], [true, true]],
  ['a return is reported', ['wifi', 'none', 'wifi'], [true, false, true]],
])('%s', (_, states, reports) => {
  const handler = jest.fn();
  createNetwork().onChange(handler);
  const [emit] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(name => emit(STATES[name]));
  expect(handler.mock.calls.flat()).toEqual(reports);
});
