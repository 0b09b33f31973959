import { squash } from '#rules/text';
import { cautionsFor } from '../../centres/cautions.js';
import { CENTRE_DEFAULTS, dateClash, nameClashes, readCentres, saveCentres } from '../../centres/editing.js';
import * as cells from '../../values/index.js';
import { asCell, gatherRows, planEdit } from '../records.js';
import { openTable } from '../sheets/table.js';

const { BadValue, quoted } = cells;

const locationName = (read) => (cell) => {
  const text = read(cell);
  if (squash(text) === '') throw new BadValue('Use at least one letter or digit.');
  return text;
};

function island(cell) {
  const match = /^(?:(n|north)|s|south)(?: island)?$/i.exec(cell);
  if (!match) throw new BadValue(`${quoted(cell)} should be North or South.`);
  return match[1] ? 'North' : 'South';
}

function latitude(cell) {
  const value = cells.degrees(90)(cell);
  if (value > 0) throw new BadValue(`${quoted(cell)} is north of the equator. It needs a minus sign.`);
  return value;
}

const dates = (cell) => (/^none$/i.test(cell) ? [] : cells.listOf(cells.day, 400)(cell).sort());

export const columns = {
  code: { read: locationName(cells.code) },
  name: { read: locationName(cells.placeName), needed: true },
  region: { read: cells.placeName, needed: true },
  island: { read: island, needed: true },
  lat: { read: latitude, needed: true, aliases: ['latitude'] },
  lng: { read: cells.degrees(180), needed: true, aliases: ['longitude', 'lon', 'long'] },
  address: { read: cells.placeName },
  phone: { read: cells.phone },
  weekdays: { read: cells.hours },
  saturday: { read: cells.hours },
  sunday: { read: cells.hours },
  closed_dates: { read: dates, field: 'closedDates' },
  open_dates: { read: dates, field: 'openDates' },
  active: { read: cells.yesOrNo },
};

export const unit = 'Centres';

/** A file that gives only one of the two lists of dates takes its dates out of the other. */
function moveDates({ values }, stored) {
  const { open_dates: open, closed_dates: closed } = values;
  if (open && !closed) values.closed_dates = stored.closedDates.filter((date) => !open.includes(date));
  if (closed && !open) values.open_dates = stored.openDates.filter((date) => !closed.includes(date));
}

export async function check(bytes, job) {
  const { store, report } = job;
  const table = await openTable(bytes, { columns }, job);
  table.noteIgnored();
  const records = await gatherRows(table, squash);
  report.refuseIfFaulty();

  const centres = new Map((await readCentres(store)).map((centre) => [squash(centre.code), centre]));
  const edits = [];
  for (const [key, record] of records) {
    const stored = centres.get(key);
    if (stored) moveDates(record, stored);
    const fields = planEdit(record, stored, columns, 'centre', report);
    if (!fields) continue;
    if (!stored) fields.code = record.key;
    edits.push({ id: stored?.id, fields });
    const centre = { ...CENTRE_DEFAULTS, ...stored, ...fields, row: record.row };
    const contradiction = dateClash(centre);
    if (contradiction) report.problem(record.row, 'open_dates', contradiction);
    for (const { column, message } of await cautionsFor(store, centre))
      report.note(record.row, column, message);
    // Edited centres go last, so that a clash is blamed on a row of the file.
    centres.delete(key);
    centres.set(key, centre);
  }
  for (const { centre, other, field, message } of nameClashes([...centres.values()])) {
    if (centre.row)
      report.problem(centre.row, field, other.row ? `${message} See row ${other.row}.` : message);
  }
  return edits;
}

export async function* write(edits, { store }) {
  if (edits.length > 0) await saveCentres(store, edits);
  yield 1;
}

export async function* exportRows(store) {
  const names = Object.keys(columns);
  const rowOf = (centre) => names.map((name) => asCell(centre[columns[name].field ?? name]));
  yield [names, ...(await readCentres(store)).map(rowOf)];
}
