import NetInfo from '@react-native-community/netinfo';

// Only the link state is used. Left on, the reachability probe would poll a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the connection state now and on every change. Returns the unsubscribe function. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
