import { useApiQuery } from '../../api/use-api-query';

export function useCentres() {
  return useApiQuery('GET /centres', {}, { isPersisted: true });
}
