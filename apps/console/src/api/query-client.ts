import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from './client.ts';

// `networkMode: 'always'` makes an offline request fail visibly. The default would pause it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
    },
    mutations: { networkMode: 'always' },
  },
});
