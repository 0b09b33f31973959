import { primary, required } from '../database/columns.js';

export const up = (db) =>
  db.schema
    .createTable('deletedSessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('deletedAt', 'bigint', required)
    .execute();
