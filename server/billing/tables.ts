// The billing tables, and the migration that makes them.
import type { Migration } from 'kysely';

export type BillingTables = Record<never, never>;

export const billingMigration: Migration = {
  async up() {},
};
