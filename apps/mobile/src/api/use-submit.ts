import type { ApiError, CallArguments, CallOptions } from '@city-gas/contract/client';
import type { EndpointKey, RequestOf, ResponseOf } from '@city-gas/contract/types';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { createRandomKey } from '../device/random-key';
import { isRefusal, OfflineError } from './errors';
import { queryClient } from './query-client';
import { useApi } from './use-api';

/** The form methods that a submission calls. `useAppForm` implements it. */
export interface SubmittedForm {
  /** Shows `error` beside its field. Returns `false` if the form has no such field. */
  showFieldError(error: ApiError): boolean;
  markSaved(): void;
}

interface SubmitOptions<Response> {
  form?: SubmittedForm;
  onSuccess?: (response: Response) => unknown;
  onRefusal?: (error: ApiError) => void;
}

export interface Submission {
  isPending: boolean;
  /** The last failure, unless it is shown beside a field. */
  error: Error | null;
}

/**
 * The one way to send a write. It refuses while offline, reuses its idempotency key until the same
 * request succeeds, and refreshes loaded data afterwards. Pair it with `<SubmitButton>`.
 */
export function useSubmit<Key extends EndpointKey>(
  key: Key,
  { form, onSuccess, onRefusal }: SubmitOptions<ResponseOf<Key>> = {},
) {
  const api = useApi();
  const unconfirmedAttempt = useRef<{ fingerprint: string; idempotencyKey: string }>(null);
  const [error, setError] = useState<Error | null>(null);

  const { mutate, isPending } = useMutation({
    async mutationFn(request: RequestOf<Key> & CallOptions) {
      setError(null);
      if (!onlineManager.isOnline()) throw new OfflineError();
      const fingerprint = JSON.stringify(request);
      if (unconfirmedAttempt.current?.fingerprint !== fingerprint) {
        unconfirmedAttempt.current = { fingerprint, idempotencyKey: createRandomKey() };
      }
      const { idempotencyKey } = unconfirmedAttempt.current;
      return api(key, ...([{ idempotencyKey, ...request }] as CallArguments<Key>));
    },
    async onSuccess(response) {
      unconfirmedAttempt.current = null;
      form?.markSaved();
      await onSuccess?.(response);
      if (!key.startsWith('GET ')) void queryClient.invalidateQueries();
    },
    onError(failure) {
      if (!isRefusal(failure)) return setError(failure);
      if (!form?.showFieldError(failure)) setError(failure);
      onRefusal?.(failure);
      // A refusal often means that the screen's data is out of date, such as a slot that filled up.
      void queryClient.invalidateQueries();
    },
  });

  return { submit: mutate, isPending, error };
}
