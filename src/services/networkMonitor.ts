import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change of network. */
  subscribeToNetwork(listener: (isAvailable: boolean) => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The store probes its own server, so NetInfo's requests to a third-party host are not needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToNetwork: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
