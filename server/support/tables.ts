// The support tables, and the migration that makes them.
import type { Migration } from 'kysely';

export type SupportTables = Record<never, never>;

export const supportMigration: Migration = {
  async up() {},
};
