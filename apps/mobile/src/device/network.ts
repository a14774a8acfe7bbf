import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Only the link state is used. Left on, the reachability probe would poll a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the connection state now and on every change. Returns the unsubscribe function. */
export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const unsubscribe = NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  // iOS sends no event for a change that happens while the app is in the background.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
