import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApiQuery } from '../../api/hooks.ts';

const MAX_STATUS_AGE_MS = 4000;

/** Polls the status every second. The audited list of reports is refetched only when it changes. */
export function useSafetyStatus() {
  const queryClient = useQueryClient();
  const { data: status, dataUpdatedAt, refetch } = useApiQuery('GET /office/safety-status', {});
  const [mountedAt] = useState(Date.now);
  const [tickedAt, setTickedAt] = useState(mountedAt);

  useEffect(() => {
    const ticker = new Worker(new URL('./ticker.ts', import.meta.url), { type: 'module' });
    ticker.addEventListener('message', () => {
      setTickedAt(Date.now());
      void refetch({ cancelRefetch: false });
    });
    return () => ticker.terminate();
  }, [refetch]);

  const revision = status?.revision;
  useEffect(() => {
    if (revision) void queryClient.invalidateQueries({ queryKey: ['GET /office/reports'] });
  }, [queryClient, revision]);

  // The age of the last reply reveals a server that hangs as well as one that fails.
  const isDisconnected = tickedAt - Math.max(dataUpdatedAt, mountedAt) > MAX_STATUS_AGE_MS;
  return { status, isDisconnected };
}
