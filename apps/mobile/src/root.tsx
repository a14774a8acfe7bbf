import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { ExpoRoot, type RequireContext } from 'expo-router';
import { useEffect } from 'react';
import { persistOptions, queryClient, watchDeviceState } from './api/query-client';
import './i18n/i18n';
import { type AppServices, ServicesContext } from './services';

export function Root({ services, routes }: { services: AppServices; routes: RequireContext }) {
  useEffect(() => watchDeviceState(), []);
  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ExpoRoot context={routes} />
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
