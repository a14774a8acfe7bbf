import type { Region } from '@city-gas/rules/regions';
import { useLocalSearchParams } from 'expo-router';
import { useApiQuery } from '../../api/use-api-query';

/** Slots fill up and the cut-off passes while a screen is open. */
const refetchInterval = 60_000;

export function useVisits() {
  return useApiQuery('GET /visits', {}, { refetchInterval });
}

/** The visit that the route's `id` names. */
export function useRouteVisit() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useApiQuery('GET /visits/:id', { params: { id } }, { refetchInterval });
}

/** Loads nothing while `region` is `null`. */
export function useBookableDays(region: Region | null) {
  const params = { region: region as Region };
  return useApiQuery(
    'GET /centres/:region/days',
    { params },
    { refetchInterval, enabled: region !== null },
  );
}

export type BookableDaysQuery = ReturnType<typeof useBookableDays>;
