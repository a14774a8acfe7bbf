import { type ApiClient, createApiClient } from '@city-gas/contract/client';
import { useMemo } from 'react';
import { useServices } from '../services';
import { useSession } from '../session';

/** The typed client. Screens use it through `useApiQuery`, `useApiPages` and `useSubmit`. */
export function useApi(): ApiClient {
  const { serverUrl } = useServices();
  return useMemo(
    () => createApiClient({ baseURL: serverUrl, getToken: () => useSession.getState().token }),
    [serverUrl],
  );
}
