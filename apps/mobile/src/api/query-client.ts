import { ApiError } from '@city-gas/contract/client';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  MutationCache,
  onlineManager,
  type Query,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { buildSettings } from '../build-settings';
import { deleteCachedFiles } from '../device/file-cache';
import { watchConnection } from '../device/network';
import { cacheStorage } from '../device/storage';
import { endSession, useSession } from '../session';

function handleLostAccess(error: Error): void {
  if (!(error instanceof ApiError)) return;
  if (error.code === 'unauthenticated') endSession();
  if (error.code === 'notLinked') void queryClient.invalidateQueries({ queryKey: ['GET /links'] });
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleLostAccess }),
  mutationCache: new MutationCache({ onError: handleLostAccess }),
  defaultOptions: {
    // An automatic retry would keep the customer waiting past the 15-second timeout.
    queries: { retry: false, gcTime: Infinity },
    // A write made offline fails at once. It is never queued.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: cacheStorage,
    key: 'cache',
    throttleTime: 100,
  }),
  maxAge: Infinity,
  buster: buildSettings.version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query: Query) =>
      query.meta?.isPersisted === true && query.state.data !== undefined,
  },
};

useSession.subscribe((session, previousSession) => {
  if (previousSession.token && !session.token) {
    queryClient.clear();
    void persistOptions.persister.removeClient();
    deleteCachedFiles();
  }
});

/** Makes queries refresh when the connection or the app comes back. Returns the cleanup function. */
export function watchDeviceState(): () => void {
  onlineManager.setEventListener(watchConnection);
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}
