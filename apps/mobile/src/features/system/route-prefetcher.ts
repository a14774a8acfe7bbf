import type { RequireContext } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useIsOnline } from '../../api/use-is-online';
import { useIsSignedIn } from '../../session';

/**
 * The browser build has a script for each route. This loads all that the user may open, so that they
 * open offline, and after a deployment has replaced the scripts.
 */
export function RoutePrefetcher({ routes }: { routes: RequireContext }) {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isOnline) return;
    const routeKeys = routes.keys().filter((key) => isSignedIn || !key.includes('(signed-in)'));
    // A script that fails is requested again on reconnection, or when its route opens.
    void Promise.allSettled(routeKeys.map((key) => routes<Promise<unknown>>(key)));
  }, [routes, isOnline, isSignedIn]);
  return null;
}
