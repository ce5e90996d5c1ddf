// Fetches the administrator's adhkar changes: at start, on coming to the front, and when the connection returns.
import type { QueryClient } from '@tanstack/react-query';

import { fetchAdhkarChanges } from '../../services/api/adhkar';
import type { Api } from '../../services/api/client';
import type { Network } from '../../services/network/network';
import { adhkarChangesFetched, selectAdhkarChanges } from '../../store/adhkar';
import { sameJson } from '../../store/persistence/sameJson';
import type { TaskContext } from '../context';

const FRESH_MS = 60_000;

interface AdhkarServices {
  api: Api;
  queryClient: QueryClient;
  network: Network;
}

export function createAdhkar(
  { store, loaded, lifecycle }: TaskContext,
  { api, queryClient, network }: AdhkarServices,
) {
  /** Never rejects. After a failure the phone goes on with what it has. */
  const refresh = () =>
    queryClient.prefetchQuery({
      queryKey: ['adhkar'],
      staleTime: FRESH_MS,
      async queryFn() {
        const [changes] = await Promise.all([fetchAdhkarChanges(api), loaded]);
        if (!sameJson(changes, selectAdhkarChanges(store.getState())))
          store.dispatch(adhkarChangesFetched(changes));
        return true;
      },
    });

  return {
    refresh,
    start(): Promise<void> {
      lifecycle.subscribe((inFront) => void (inFront && refresh()));
      network.subscribe(({ online }) => void (online && refresh()));
      return refresh();
    },
  };
}
