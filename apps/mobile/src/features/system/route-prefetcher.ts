import type { RequireContext } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useIsOnline } from '../../api/use-is-online';
import { useIsSignedIn } from '../../session';

/**
 * The browser build has separate scripts for the signed-in routes. This loads them all at sign-in, so
 * that they open offline, and after a deployment has replaced the scripts.
 */
export function RoutePrefetcher({ routes }: { routes: RequireContext }) {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isOnline || !isSignedIn) return;
    // A script that fails is requested again on reconnection, or when its route opens.
    void Promise.allSettled(routes.keys().map((key) => routes<Promise<unknown>>(key)));
  }, [routes, isOnline, isSignedIn]);
  return null;
}
