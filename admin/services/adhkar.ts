// Reads and edits the adhkar on the server.
import { useQuery } from '@tanstack/react-query';

import type { AdminDhikr, DhikrDraft } from '@deaf-quran/core/api/adhkar';

import { queryClient, request } from './http';

const ADHKAR = ['adhkar'];

export function useAdhkar() {
  return useQuery({
    queryKey: ADHKAR,
    queryFn: async () => (await request<{ adhkar: AdminDhikr[] }>('GET', '/admin/adhkar')).adhkar,
  });
}

/** Adds the dhikr where there is no id. */
export async function saveDhikr(id: string | undefined, draft: DhikrDraft): Promise<void> {
  await (id ? request('PUT', `/admin/adhkar/${id}`, draft) : request('POST', '/admin/adhkar', draft));
  await queryClient.invalidateQueries({ queryKey: ADHKAR });
}
