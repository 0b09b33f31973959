// What an import found and did, as plain data: the command line prints it and the back office stores it.
import { formatMoney } from '#rules/money';
import { counted, groupThousands as count } from '#rules/text';
import { quoted } from '../values/index.js';

const MOST_PROBLEMS = 200;
const MOST_EXAMPLES = 500;
const SAMPLE_LINES = 20;

export const AS_COUNTED_NOW =
  'import it with --counted-at now (in the back office, type now under Counted at)';

/** The file cannot be imported, and nothing was changed. `report.problems` says why. */
export class FileRefused extends Error {
  constructor(report) {
    super(describeReport(report, 'Nothing was changed. Fix these and import the file again:'));
    this.name = 'FileRefused';
    this.report = report;
  }
}

/** A fault in the file as a whole, found where no report is at hand. */
export class FileProblem extends Error {
  constructor(message, row = null) {
    super(message);
    this.row = row;
  }
}

export class Report {
  added = 0;
  updated = 0;
  unchanged = 0;
  skipped = 0;
  left = 0;
  /** For a stock file, a sentence on when it was counted. */
  countTime = null;
  // Each list keeps its first entries, as { row, column, message }, and counts the rest in `more`.
  problems = { items: [], more: 0 };
  swings = { items: [], more: 0 };
  newer = { items: [], more: 0 };
  skips = { items: [], more: 0 };
  notes = { items: [], more: 0 };
  changes = { items: [], more: 0 };
  #skipCauses = new Set();

  /** `unit` is what the counts count, such as "variants". */
  constructor(unit) {
    this.unit = unit;
  }

  problem(row, column, message) {
    this.problems.items.push({ row, column, message });
    if (this.problems.items.length < MOST_PROBLEMS) return;
    const stopped = `Checking stopped after ${MOST_PROBLEMS} problems.`;
    this.problems.items.push({ row: null, column: null, message: stopped });
    this.refuseIfFaulty();
  }

  note(row, column, message) {
    keep(this.notes, row, column, () => message);
  }

  /** Rows that are skipped for one `cause`, such as one unknown SKU, are listed once, with the first of them. */
  skip(row, cause, describe) {
    this.skipped += 1;
    if (this.#skipCauses.has(cause)) return;
    this.#skipCauses.add(cause);
    keep(this.skips, row, null, describe);
  }

  // `describe` is a function, since a file may have millions of rows and only the first are shown.
  change(outcome, row, describe) {
    this[outcome] += 1;
    this.mention(row, describe);
  }

  /** A stock figure that the file would have changed, but for a newer count. */
  leave(row, describe) {
    this.left += 1;
    keep(this.newer, row, null, describe);
  }

  /** Lists a change that is not one of those counted. */
  mention(row, describe) {
    keep(this.changes, row, null, describe);
  }

  /** A price that halves or doubles is more often a slip than a decision, so it is shown before all else. */
  priceChange(row, sku, fromCents, toCents) {
    if (fromCents === toCents || Math.max(fromCents, toCents) < 2 * Math.min(fromCents, toCents)) return;
    keep(
      this.swings,
      row,
      null,
      () => `${quoted(sku)}: ${formatMoney(fromCents)} to ${formatMoney(toCents)}`,
    );
  }

  refuseIfFaulty() {
    if (this.problems.items.length === 0) return;
    this.problems.items.sort((a, b) => (a.row ?? Number.MAX_VALUE) - (b.row ?? Number.MAX_VALUE));
    throw new FileRefused(this);
  }
}

function keep(list, row, column, describe) {
  if (list.items.length < MOST_EXAMPLES) list.items.push({ row, column, message: describe() });
  else list.more += 1;
}

export function summarise({ unit, added, updated, unchanged, skipped, left }) {
  const counts = `${count(added)} added, ${count(updated)} updated, ${count(unchanged)} unchanged`;
  return `${unit}: ${counts}${skipped ? `, ${count(skipped)} skipped` : ''}${left ? `, ${count(left)} left` : ''}.`;
}

/** What to say under the summary about a stock file's count time. */
export const describeTiming = ({ countTime, left }) =>
  [
    countTime,
    left &&
      `A newer count is kept for ${counted(left, 'figure')}. For this file to overwrite ${left === 1 ? 'that' : 'them'}, ${AS_COUNTED_NOW}.`,
  ].filter(Boolean);

const LIST_TITLES = {
  swings: 'Prices that halve or double',
  newer: 'Left, having a newer count',
  notes: 'Notes',
  skips: 'Skipped',
  changes: 'Changes',
};

/** The lists that have anything in them, as `{ name, title, items, more }`, with the most pressing first. */
export const listsOf = (report) =>
  Object.entries(report.problems.items.length > 0 ? { problems: 'Problems' } : LIST_TITLES)
    .map(([name, title]) => ({ name, title, ...report[name] }))
    .filter(({ items }) => items?.length > 0);

function describeList(title, { items, more }, most = items.length) {
  if (items.length === 0) return [];
  const lines = items.slice(0, most).map(({ row, column, message }) => {
    const place = [row && `Row ${row}`, column].filter(Boolean).join(', ');
    return `  ${place && `${place}: `}${message}`;
  });
  const rest = more + items.length - lines.length;
  return [title, ...lines, ...(rest ? [`  and ${count(rest)} more`] : [])];
}

/** The report as text for a terminal. */
export function describeReport(report, heading, { withChanges = false } = {}) {
  if (report.problems.items.length > 0) return describeList(heading, report.problems).join('\n');
  const most = { newer: SAMPLE_LINES, changes: SAMPLE_LINES };
  return [
    `${heading} ${summarise(report)}`,
    ...describeTiming(report),
    ...listsOf(report)
      .filter(({ name }) => withChanges || name !== 'changes')
      .flatMap((list) => describeList(`${list.title}:`, list, most[list.name])),
  ].join('\n');
}
