import {
  type ApiClient,
  ApiError,
  type CallArguments,
  type CallOptions,
} from '@city-gas/contract/client';
import type { RequestOf, ResponseOf } from '@city-gas/contract/types';
import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useRef } from 'react';
import { useLogoutIfAccessDenied, useNotify, useRefresh } from 'react-admin';
import { useErrorTranslator } from '../i18n/errors.ts';
import { callApi, type ReadKey, type WriteKey } from './client.ts';

/** Returns a client that redirects to the sign-in page when the session has ended. */
export function useApiClient(): ApiClient {
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  return (key, ...callArguments) =>
    callApi(key, ...callArguments).catch(async (error: unknown) => {
      await logoutIfAccessDenied(error);
      throw error;
    });
}

export function useApiQuery<Key extends ReadKey>(
  key: Key,
  request: RequestOf<Key>,
  options?: Omit<UseQueryOptions<ResponseOf<Key>>, 'queryKey' | 'queryFn'>,
) {
  const api = useApiClient();
  return useQuery({
    ...options,
    queryKey: [key, request],
    queryFn: ({ signal }) => api(key, ...([{ ...request, signal }] as CallArguments<Key>)),
  });
}

/** Whether someone else changed the item after this page loaded it. */
export function isConflict(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'versionConflict' || error.code === 'transitionNotAllowed')
  );
}

function serializeRequest(request: unknown): string {
  return JSON.stringify(request, (_, value: unknown) =>
    value instanceof File ? [value.name, value.size, value.lastModified] : value,
  );
}

export interface MutationOptions<Key extends WriteKey> {
  successMessage?: string;
  onSuccess?: (response: ResponseOf<Key>) => void;
  /** Set when the caller renders the error. A conflict is shown as a notification regardless. */
  isErrorRendered?: boolean;
}

/** Sends a write, reports its result, and refetches what is on screen. */
export function useApiMutation<Key extends WriteKey>(key: Key, options: MutationOptions<Key> = {}) {
  const api = useApiClient();
  const notify = useNotify();
  const refresh = useRefresh();
  const translateError = useErrorTranslator();
  const lastAttempt = useRef<{ fingerprint: string; idempotencyKey: string }>(undefined);

  return useMutation({
    mutationFn(request: RequestOf<Key> & CallOptions) {
      // A retry reuses its key, so a write whose reply was lost is not applied twice.
      const fingerprint = serializeRequest([key, request]);
      if (lastAttempt.current?.fingerprint !== fingerprint) {
        lastAttempt.current = { fingerprint, idempotencyKey: crypto.randomUUID() };
      }
      const { idempotencyKey } = lastAttempt.current;
      return api(key, ...([{ ...request, idempotencyKey }] as CallArguments<Key>));
    },
    onSuccess(response) {
      lastAttempt.current = undefined;
      if (options.successMessage) notify(options.successMessage, { type: 'success' });
      options.onSuccess?.(response);
      refresh();
    },
    onError(error) {
      if (isConflict(error)) {
        notify(translateError(error), { type: 'warning', autoHideDuration: null });
        refresh();
      } else if (!options.isErrorRendered) {
        notify(translateError(error), { type: 'error', autoHideDuration: null });
      }
    },
  });
}
