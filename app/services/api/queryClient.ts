// react-query's cache, set to retry only what may succeed later.
import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './error';

const RETRIES = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // "always": offline, a request fails with a caption instead of pausing with none.
      queries: {
        networkMode: 'always',
        retry: (failures, error) => failures < RETRIES && error instanceof ApiError && error.retryable,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
