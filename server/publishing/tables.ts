// The publishing tables, and the migration that makes them.
import type { Migration } from 'kysely';

export interface PublishingTables {
  /** Cues as the administrator has them. Publishing moves them to the version, where users get them. */
  cueDrafts: { mediaId: string; version: number; cues: string };
  /** Makes finishing an upload safe to repeat, on any server. */
  finishedUploads: { uploadId: string; mediaId: string; finishedAt: number };
  /** Versions whose rows are gone and whose files are still to be deleted. */
  discardedFiles: { mediaId: string; version: number; discardedAt: number };
}

export const publishingMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('cueDrafts')
      .addColumn('mediaId', 'text', (column) => column.notNull())
      .addColumn('version', 'integer', (column) => column.notNull())
      .addColumn('cues', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('cueDraftsKey', ['mediaId', 'version'])
      .addForeignKeyConstraint(
        'cueDraftsVersion',
        ['mediaId', 'version'],
        'mediaVersions',
        ['mediaId', 'version'],
        (key) => key.onDelete('cascade'),
      )
      .execute();

    await db.schema
      .createTable('finishedUploads')
      .addColumn('uploadId', 'text', (column) => column.primaryKey())
      .addColumn('mediaId', 'text', (column) => column.notNull())
      .addColumn('finishedAt', 'bigint', (column) => column.notNull())
      .execute();

    await db.schema
      .createTable('discardedFiles')
      .addColumn('mediaId', 'text', (column) => column.notNull())
      .addColumn('version', 'integer', (column) => column.notNull())
      .addColumn('discardedAt', 'bigint', (column) => column.notNull())
      .execute();
  },
};
