// Copying one table, and checking the copy.
import { hash } from 'node:crypto';
import { counted, groupThousands } from '#rules/text';
import { readSource } from './source.js';
import { continueIds, readTarget, startTable } from './target.js';

const REPORT_EVERY_MS = 2000;

const comparable = (value) => (Buffer.isBuffer(value) ? hash('sha256', value) : value);

/** A sum of the rows' hashes, so that it does not matter in what order an engine gives them. */
const checksumOf = (rows) =>
  rows.reduce((sum, row) => sum + BigInt(`0x${hash('sha256', JSON.stringify(row.map(comparable)))}`), 0n);

/** Gives a function to call with each batch. It reports now and then, and at the table's end. */
function progress(verb, { name, count }, say) {
  let [done, saidAt] = [0, performance.now()];
  return (rows) => {
    done += rows.length;
    if (done < count && performance.now() - saidAt < REPORT_EVERY_MS) return;
    saidAt = performance.now();
    say(`${verb} ${name}: ${groupThousands(done)} of ${counted(count, 'row')}`);
  };
}

/** PostgreSQL's text cannot hold the NUL character, so each becomes the mark for an unreadable one. */
function replaceNuls(row, { name, columns, key }, say) {
  row.forEach((value, at) => {
    if (typeof value !== 'string' || !value.includes('\0')) return;
    row[at] = value.replaceAll('\0', '\uFFFD');
    const which = key.map((column) => `${column} ${row[columns.indexOf(column)]}`).join(', ');
    say(`Replaced NUL, which PostgreSQL cannot hold, with U+FFFD in ${name}.${columns[at]} (${which}).`);
  });
}

/** Gives the checksum of what it read. */
export async function copyTable(source, target, table, say) {
  const insert = await startTable(target, table);
  const advance = progress('Copying', table, say);
  let checksum = 0n;
  try {
    for (const rows of readSource(source, table)) {
      for (const row of rows) replaceNuls(row, table, say);
      checksum += checksumOf(rows);
      await insert(rows);
      advance(rows);
    }
    await continueIds(target, table);
  } catch (error) {
    throw new Error(`copying ${table.name} failed: ${error.message}`, { cause: error });
  }
  return checksum;
}

/** Reads every row back, and throws unless they come to the source's checksum. */
export async function checkTable(target, table, expected, say) {
  const advance = progress('Checking', table, say);
  let checksum = 0n;
  for await (const rows of readTarget(target, table)) {
    checksum += checksumOf(rows);
    advance(rows);
  }
  if (checksum !== expected) throw new Error(`the copy of ${table.name} differs from the source`);
}
