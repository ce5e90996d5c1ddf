// Favorites as a device would send them.
import { randomUUID } from 'node:crypto';

import type { Favorite } from '@deaf-quran/core/api/sync';
import { SURAHS } from '@deaf-quran/core/quran/surahs';

export const ALL_REFS = SURAHS.flatMap(({ number, ayahCount }) =>
  Array.from({ length: ayahCount }, (_, at) => `${number}:${at + 1}`),
);

export function favorite(ref: string, time = Date.now(), rest: Partial<Favorite> = {}): Favorite {
  const at = new Date(time).toISOString();
  return { id: randomUUID(), kind: 'ayah', ref, createdAt: at, updatedAt: at, deleted: false, ...rest };
}

export const refsOf = (favorites: { ref: string }[]) => favorites.map(({ ref }) => ref).sort();
