import { index, primary, required } from '../database/columns.js';

export async function up(db, { bytes }) {
  const statements = [
    // The rate limits' counts. `key` and `person` are hashes.
    db.schema
      .createTable('attempts')
      .addColumn('key', 'text', primary)
      .addColumn('person', 'text')
      .addColumn('count', 'integer', required)
      .addColumn('endsAt', 'bigint', required),
    index(db, 'attempts', 'person'),
    // Always empty: the health check adds a row and removes it, to learn whether it can.
    db.schema.createTable('trialWrites').addColumn('filler', bytes, required),
  ];
  for (const statement of statements) await statement.execute();
}
