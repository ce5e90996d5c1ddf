// The administrator's changes to the bundled adhkar.
import type { AdhkarChanges } from '@deaf-quran/core/api/adhkar';

import type { Api } from './client';

export const fetchAdhkarChanges = async (api: Api) =>
  (await api.get<AdhkarChanges>('/adhkar', { token: null })).changes;
