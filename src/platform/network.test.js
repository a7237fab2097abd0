import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectReports(connectionStates) {
  const reports = [];
  createNetwork().subscribe((isOnline) => reports.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach((isConnected) => emitState({ isConnected }));
  return reports;
}

test('reports the first state and then only changes', () => {
  expect(collectReports([true, true, false, false, true])).toEqual([true, false, true]);
});

test('an unknown state counts as online', () => {
  expect(collectReports([null])).toEqual([true]);
});

test('disables the reachability requests of the library', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
