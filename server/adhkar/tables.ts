// The administrator's changes to the bundled adhkar, and the migration that makes their table.
import type { Migration } from 'kysely';

export interface AdhkarTables {
  /** A row with a bundled dhikr's id replaces it; any other is an addition, and is never deleted. */
  adhkar: {
    id: string;
    /** JSON of a DhikrDraft. */
    content: string;
    createdAt: number;
  };
}

export const adhkarMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('adhkar')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('content', 'text', (column) => column.notNull())
      .addColumn('createdAt', 'bigint', (column) => column.notNull())
      .execute();
  },
};
