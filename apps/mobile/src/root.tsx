import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { ExpoRoot, type RequireContext } from 'expo-router';
import { useEffect } from 'react';
import { persistOptions, queryClient, watchDeviceState } from './api/query-client';
import { RoutePrefetcher } from './features/system/route-prefetcher';
import './i18n/i18n';
import { type AppServices, ServicesContext } from './services';

/** Must hold no state: rendering `ExpoRoot` again resets the navigation. */
export function Root({ services, routes }: { services: AppServices; routes: RequireContext }) {
  useEffect(() => watchDeviceState(), []);
  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ExpoRoot context={routes} />
        <RoutePrefetcher routes={routes} />
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
