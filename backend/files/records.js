// Gathering a file's rows into records, and comparing those with what the store has.
import { isDeepStrictEqual } from 'node:util';
import { quoted, writeList, writePairs } from '../values/index.js';

/** The values that one or more rows give for one key, and the row that gave each. */
class Gathered {
  values = {};
  rows = {};

  constructor(table, row, key) {
    this.table = table;
    this.row = row;
    this.key = key;
  }

  get label() {
    return quoted(this.key);
  }

  /** Adds a row's values. One that contradicts an earlier row is a problem. */
  add(row, values, names = Object.keys(values)) {
    for (const name of names) {
      if (values[name] === undefined) continue;
      if (this.values[name] === undefined) {
        this.values[name] = values[name];
        this.rows[name] = row;
      } else if (!isDeepStrictEqual(this.values[name], values[name])) {
        this.table.report.problem(
          row,
          name,
          `Rows ${this.rows[name]} and ${row} give different values for ${this.label}.`,
        );
      }
    }
  }
}

export function gather(table, records, key, row, keyAsWritten = key) {
  if (!records.has(key)) records.set(key, new Gathered(table, row, keyAsWritten));
  return records.get(key);
}

/** Reads a table with one record for each key. */
export async function gatherRows(table, keyOf) {
  const records = new Map();
  await table.eachRow((row) => {
    const values = table.values(row);
    if (!values) return;
    const { [table.key]: key, ...rest } = values;
    gather(table, records, keyOf(key), row.number, key).add(row.number, rest);
  });
  return records;
}

/** Refuses the file if a key is one that `matcher` knows, but for the zeros that Excel has dropped. */
export function refuseLostZeros(records, matcher, column, report) {
  for (const [key, { row }] of records) {
    const fault = matcher.lostZerosFault(key, records);
    if (fault) report.problem(row, column, fault);
  }
  report.refuseIfFaulty();
}

const MACRON_VOWEL = /[āēīōūĀĒĪŌŪ]/g;

// Other systems often cannot hold a macron, so "Taupo" or "Taup?" leaves "Taupō" as it is.
function isSame(stored, given) {
  if (typeof stored !== 'string') return JSON.stringify(stored) === JSON.stringify(given);
  return (
    given === stored ||
    given === stored.replace(MACRON_VOWEL, (vowel) => vowel.normalize('NFD')[0]) ||
    given === stored.replace(MACRON_VOWEL, '?')
  );
}

/** The fields that `values`, by column name, would change in `stored` (undefined if new), or null. */
export function differences(stored, values, columns) {
  let changed = null;
  for (const name in columns) {
    const field = columns[name].field ?? name;
    if (values[name] === undefined || (stored && isSame(stored[field], values[name]))) continue;
    (changed ??= {})[field] = values[name];
  }
  return changed;
}

/** Whether a new record has every column that it needs. Each that it lacks is a problem. */
export function hasNeeded({ table, row, label, values }, columns, noun) {
  const missing = Object.keys(columns).filter((name) => columns[name].needed && values[name] === undefined);
  for (const name of missing) {
    const advice = table.has(name) ? '' : ` ${table.missing(name)}`;
    table.report.problem(row, name, `${label} is a new ${noun}, so it needs this.${advice}`);
  }
  // Without the column, every other new record would only say the same.
  if (missing.some((name) => !table.has(name))) table.report.refuseIfFaulty();
  return missing.length === 0;
}

/** A value as a cell holds it. */
export function asCell(value) {
  if (value == null) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (Array.isArray(value)) return writeList(value);
  return typeof value === 'object' ? writePairs(value) : value;
}

/** 'price "10.00" to "12.00"; …' */
export function describeFields(stored, changed, columns) {
  return Object.entries(columns)
    .map(([name, { field = name, show = asCell }]) => ({ name, field, show }))
    .filter(({ field }) => field in changed)
    .map(({ name, field, show }) => {
      const [from, to] = [stored[field], changed[field]].map((value) =>
        quoted(value == null ? '' : show(value)),
      );
      return `${name} ${from} to ${to}`;
    })
    .join('; ');
}

export const describeChange = (record, stored, changed, columns, noun) =>
  stored ? `${record.label}: ${describeFields(stored, changed, columns)}` : `New ${noun} ${record.label}`;

/** Counts a record in the report, and returns the fields to save, or null if there is nothing to do. */
export function planEdit(record, stored, columns, noun, report) {
  if (!stored && !hasNeeded(record, columns, noun)) return null;
  const changed = differences(stored, record.values, columns);
  if (stored && !changed) {
    report.unchanged += 1;
    return null;
  }
  report.change(stored ? 'updated' : 'added', record.row, () =>
    describeChange(record, stored, changed, columns, noun),
  );
  return changed ?? {};
}
