// Brings a database up to this release, and refuses one that a later release has changed.
import { Migrator } from 'kysely';

import { OperatorError } from '../refusal';

import { type Db, MIGRATIONS } from './schema';

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  const unknown = /previously executed migration (\S+) is missing/.exec(String(error))?.[1];
  if (!unknown) throw error;
  throw new OperatorError(
    `This database was written by a newer deaf-quran (it has the change ${unknown}). Upgrade this server, or restore an older backup.`,
  );
}
