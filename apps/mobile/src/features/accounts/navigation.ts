import { router, useLocalSearchParams } from 'expo-router';
import { startSession } from '../../session';

/** The screen to open after signing in. A `next` parameter that leads out of the app is ignored. */
export function useNextPath(): string | undefined {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && /^\/\w/.test(next) ? next : undefined;
}

/** Returns to Sign in, which replaces itself with `next`, so that Back leads to neither screen. */
export function enterApp(token: string, next: string | undefined): void {
  startSession(token);
  router.dismissTo({ pathname: '/sign-in', params: { next } });
}
