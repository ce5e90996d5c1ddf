// The publishing tables, and the migration that makes them.
import type { Migration } from 'kysely';

export type PublishingTables = Record<never, never>;

export const publishingMigration: Migration = {
  async up() {},
};
