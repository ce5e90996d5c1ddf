// The adhkar tables, and the migration that makes them.
import type { Migration } from 'kysely';

export type AdhkarTables = Record<never, never>;

export const adhkarMigration: Migration = {
  async up() {},
};
