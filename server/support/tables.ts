// Support tickets, and the migration that makes their table.
import type { Migration } from 'kysely';

import type { TicketStatus, TicketTopic } from '@deaf-quran/core/support/tickets';

export interface TicketRow {
  /** Chosen by the sender, so that a retry is recognised. */
  id: string;
  /** A ticket belongs to an account or, when a guest sent it, to that device's Pro pass. */
  userId: string | null;
  passId: string | null;
  topic: TicketTopic;
  message: string;
  priority: number;
  status: TicketStatus;
  createdAt: number;
  reply: string | null;
  repliedAt: number | null;
  unread: number;
}

export interface SupportTables {
  tickets: TicketRow;
}

export const supportMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('tickets')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
      .addColumn('passId', 'text')
      .addColumn('topic', 'text', (column) => column.notNull())
      .addColumn('message', 'text', (column) => column.notNull())
      .addColumn('priority', 'integer', (column) => column.notNull())
      .addColumn('status', 'text', (column) => column.notNull())
      .addColumn('createdAt', 'bigint', (column) => column.notNull())
      .addColumn('reply', 'text')
      .addColumn('repliedAt', 'bigint')
      .addColumn('unread', 'integer', (column) => column.notNull())
      .execute();
    await schema.createIndex('ticketsByUser').on('tickets').column('userId').execute();
    await schema.createIndex('ticketsByPass').on('tickets').column('passId').execute();
    await schema.createIndex('ticketsByStatus').on('tickets').columns(['status', 'createdAt']).execute();
  },
};
