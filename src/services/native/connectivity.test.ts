import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.com';

describe('connectivity', () => {
  it('checks reachability against the API', () => {
    createConnectivity(API_URL);

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: `${API_URL}/healthz` }),
    );
  });

  it.each([
    { isConnected: true, isInternetReachable: true, expected: true },
    { isConnected: null, isInternetReachable: null, expected: true },
    { isConnected: true, isInternetReachable: false, expected: false },
    { isConnected: false, isInternetReachable: null, expected: false },
  ])(
    'reports isOnline $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
    ({ expected, ...state }) => {
      const listener = jest.fn();
      createConnectivity(API_URL).subscribe(listener);
      const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

      emitState(state as NetInfoState);

      expect(listener).toHaveBeenCalledWith(expected);
    },
  );
});
