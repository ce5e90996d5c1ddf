// The content tables, and the migration that makes them.
import type { Migration } from 'kysely';

export type ContentTables = Record<never, never>;

export const contentMigration: Migration = {
  async up() {},
};
