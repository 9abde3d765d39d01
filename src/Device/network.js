import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The probe fails on a line with no data left, which can still reach Alinha's zero-rated hosts.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: handler =>
      NetInfo.addEventListener(({ isConnected }) =>
        handler(isConnected !== false),
      ),
  };
}
