// Loads the bundled Quran text for the pages that show ayahs.
import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

import uthmaniUrl from '@deaf-quran/core/quran/data/uthmani.json?url';
import type { QuranText } from '@deaf-quran/core/quran/surahs';

export function useQuranText() {
  return useQuery({
    queryKey: ['quran'],
    queryFn: async () => (await axios.get<QuranText>(uthmaniUrl)).data,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
