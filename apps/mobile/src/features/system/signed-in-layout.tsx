import { Redirect, usePathname } from 'expo-router';
import { useState } from 'react';
import { useIsSignedIn } from '../../session';
import { useAccountLanguageSync } from '../accounts/use-account-language-sync';
import { AppStack } from './app-stack';

/** Sends a signed-out visitor to Sign in, whose `next` parameter is the screen that they asked for. */
export function SignedInLayout() {
  useAccountLanguageSync();
  const isSignedIn = useIsSignedIn();
  const pathname = usePathname();
  const [requestedPath] = useState(isSignedIn ? '/' : pathname);
  if (isSignedIn) return <AppStack />;
  return (
    <Redirect
      href={{ pathname: '/sign-in', params: requestedPath === '/' ? {} : { next: requestedPath } }}
    />
  );
}
