// Reads and writes the changes that lie over the bundled adhkar.
import { isDeepStrictEqual } from 'node:util';

import { BUNDLED_ADHKAR } from '@deaf-quran/core/adhkar/bundled';
import { applyChanges, type Dhikr } from '@deaf-quran/core/adhkar/dhikr';
import type { AdminDhikr, DhikrDraft } from '@deaf-quran/core/api/adhkar';

import type { Context } from '../context';
import type { Db } from '../database/schema';

export async function listChanges(db: Db): Promise<Dhikr[]> {
  const rows = await db.selectFrom('adhkar').selectAll().orderBy('createdAt').orderBy('id').execute();
  return rows.map(({ id, content }) => ({ id, ...(JSON.parse(content) as DhikrDraft) }));
}

/** All that a favorite may point at, retired adhkar included. */
export async function knownDhikrIds(db: Db): Promise<Set<string>> {
  const changed = await db.selectFrom('adhkar').select('id').execute();
  return new Set([...BUNDLED_ADHKAR, ...changed].map(({ id }) => id));
}

function withOrigin(dhikr: Dhikr): AdminDhikr {
  const bundled = BUNDLED_ADHKAR.find(({ id }) => id === dhikr.id);
  if (!bundled) return { ...dhikr, origin: 'added' };
  const untouched = isDeepStrictEqual(bundled, { ...dhikr, retired: false });
  return { ...dhikr, origin: untouched ? 'bundled' : 'corrected' };
}

export async function listForAdmin(db: Db): Promise<AdminDhikr[]> {
  return applyChanges(BUNDLED_ADHKAR, await listChanges(db)).map(withOrigin);
}

export async function saveDhikr({ db, now }: Context, id: string, draft: DhikrDraft): Promise<AdminDhikr> {
  const saved = withOrigin({ id, ...draft });
  if (saved.origin === 'bundled' && !saved.retired) {
    // With no row in its way, a later release's correction of this dhikr reaches users.
    await db.deleteFrom('adhkar').where('id', '=', id).execute();
  } else {
    const content = JSON.stringify(draft);
    await db
      .insertInto('adhkar')
      .values({ id, content, createdAt: now() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ content }))
      .execute();
  }
  return saved;
}
