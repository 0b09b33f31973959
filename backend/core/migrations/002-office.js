import { defaulting, primary, required, unique } from '../database/columns.js';

export async function up(db, { tableWithId, bytes }) {
  const statements = [
    tableWithId(db, 'staff').addColumn('email', 'text', unique).addColumn('passwordHash', 'text', required),
    db.schema
      .createTable('staffSessions')
      .addColumn('tokenHash', 'text', primary)
      .addColumn('staffId', 'integer', (column) =>
        column.notNull().references('staff.id').onDelete('cascade'),
      )
      .addColumn('expiresAt', 'bigint', required),

    tableWithId(db, 'changes')
      .addColumn('at', 'bigint', required)
      .addColumn('by', 'text', required)
      .addColumn('subject', 'text', required)
      .addColumn('summary', 'text', required),
    db.schema.createIndex('changes_subject').on('changes').columns(['subject', 'id']),

    tableWithId(db, 'importRuns')
      .addColumn('kind', 'text', required)
      .addColumn('fileName', 'text', required)
      .addColumn('fileHash', 'text')
      .addColumn('by', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('percent', 'integer', defaulting(0))
      .addColumn('report', 'text')
      .addColumn('failure', 'text')
      .addColumn('countedAt', 'bigint')
      .addColumn('createdAt', 'bigint', required)
      .addColumn('appliedAt', 'bigint')
      // The process at work on it, and when that last showed a sign of life.
      .addColumn('host', 'text', required)
      .addColumn('pid', 'integer', required)
      .addColumn('aliveAt', 'bigint', required),
    // An upload waits here between its preview and Apply, which another server may handle.
    // File 0 is the sheet, and the rest are its pictures.
    db.schema
      .createTable('importUploads')
      .addColumn('runId', 'integer', (column) => column.notNull().references('importRuns.id'))
      .addColumn('file', 'integer', required)
      .addColumn('part', 'integer', required)
      .addColumn('name', 'text', required)
      .addColumn('bytes', bytes, required)
      .addPrimaryKeyConstraint('importUploads_key', ['runId', 'file', 'part']),
  ];
  for (const statement of statements) await statement.execute();
}
