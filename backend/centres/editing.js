import { compareText, squash } from '#rules/text';
import { recordShape } from '../core/database/records.js';
import { invalid } from '../core/errors.js';
import { WAREHOUSE } from '../stock/locations.js';
import { centresChanged } from './changes.js';

const shape = recordShape({ json: ['closedDates', 'openDates'], flags: ['active'] });

const THE_WAREHOUSE = { id: WAREHOUSE, code: 'warehouse', name: 'Warehouse', active: true };

/** What a new centre has until it is given something else. */
export const CENTRE_DEFAULTS = {
  address: '',
  phone: '',
  weekdays: 'closed',
  saturday: 'closed',
  sunday: 'closed',
  closedDates: [],
  openDates: [],
  active: true,
};

export async function readCentres(store) {
  const rows = await store.db.selectFrom('centres').selectAll().execute();
  return rows.map(shape.toRecord).sort((a, b) => compareText(a.name, b.name));
}

/** The warehouse, then each centre. One that has closed for good is not `active`. */
export const readLocations = async (store) => [THE_WAREHOUSE, ...(await readCentres(store))];

/** A stock file names a location by code or by name, so no two locations may share either. */
export function nameClashes(centres) {
  const owners = new Map([[THE_WAREHOUSE.code, THE_WAREHOUSE]]);
  const clashes = [];
  for (const centre of centres) {
    for (const field of ['code', 'name']) {
      const other = owners.get(squash(centre[field])) ?? centre;
      owners.set(squash(centre[field]), other);
      const message = `"${centre[field]}" already means ${other.name} (${other.code}).`;
      if (other !== centre) clashes.push({ centre, other, field, message });
    }
  }
  return clashes;
}

/** Why a centre's open and closed dates cannot both hold, if they cannot. */
export function dateClash({ openDates, closedDates }) {
  const date = openDates.find((open) => closedDates.includes(open));
  return date && `${date} is both an open date and a closed date. Take it out of one.`;
}

/** Saves `{ id?, fields }` edits in one transaction, and returns their ids. No `id` means new. */
export const saveCentres = (store, edits) =>
  store.transact(async (tx) => {
    await centresChanged(tx);
    const stored = new Map((await readCentres(tx)).map((centre) => [centre.id, centre]));
    const edited = edits.map(({ id, fields }) => ({ ...CENTRE_DEFAULTS, ...stored.get(id), ...fields }));
    const untouched = [...stored.values()].filter(({ id }) => !edits.some((edit) => edit.id === id));
    const clash = nameClashes([...untouched, ...edited]).find(({ centre }) => edited.includes(centre));
    if (clash) throw invalid({ [clash.field]: clash.message });
    const contradiction = edited.map(dateClash).find(Boolean);
    if (contradiction) throw invalid({ open_dates: contradiction });

    const ids = [];
    for (const { id, fields } of edits) {
      const row = shape.toRow(fields);
      const query = id
        ? tx.db.updateTable('centres').set(row).where('id', '=', id)
        : tx.db.insertInto('centres').values(row);
      ids.push((await query.returning('id').executeTakeFirstOrThrow()).id);
    }
    return ids;
  });
