import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe a Google address. Whether our own server answers is found out by syncing.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
