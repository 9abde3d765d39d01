import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The probe fails on a line with no data left, which can still reach Alinha's zero-rated hosts.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange(handler) {
      let last;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const isOnline = isConnected !== false;
        // NetInfo repeats itself, and each report restarts every listener.
        const network = isOnline && type;
        if (network !== last) {
          last = network;
          handler(isOnline);
        }
      });
    },
  };
}
