// Runs each query of search.json, and checks the ayahs found, their number and their highlights.
import { z } from 'zod';

import plain from '@deaf-quran/core/quran/data/plain.json';
import uthmani from '@deaf-quran/core/quran/data/uthmani.json';
import { createSearch, type Search } from '@deaf-quran/core/quran/search';
import { formatAyahRef } from '@deaf-quran/core/quran/surahs';

import { readReference } from './readReference';
import type { Check } from './types';

const caseSchema = z.object({
  query: z.string(),
  mustInclude: z.array(z.string()).default([]),
  count: z.number().optional(),
});

function problemWith(search: Search, { query, mustInclude, count }: z.infer<typeof caseSchema>) {
  const found = search(query);
  if (typeof found === 'string') {
    return mustInclude.length === 0 && !count ? undefined : `the query was refused as ${found}`;
  }
  const refs = new Set(found.hits.map(formatAyahRef));
  const missing = mustInclude.filter((ref) => !refs.has(ref));
  const unmarked = found.hits.filter((hit) => !found.excerpt(hit).stretches.some(({ matched }) => matched));
  const problems = [
    missing.length > 0 && `misses ${missing.join(', ')}`,
    count !== undefined &&
      count !== found.hits.length &&
      `finds ${found.hits.length} ayahs, expected ${count}`,
    unmarked.length > 0 && `highlights nothing in ${unmarked.map(formatAyahRef).join(', ')}`,
  ];
  return problems.filter(Boolean).join('; ') || undefined;
}

export const check: Check = async (dir) => {
  const cases = await readReference(dir, 'search.json', z.array(caseSchema));
  if (!cases) return [];
  const search = createSearch(uthmani, plain);
  return cases.map((expected) => ({ name: expected.query, problem: problemWith(search, expected) }));
};
