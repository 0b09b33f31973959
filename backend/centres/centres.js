import { compareText } from '#rules/text';
import { invalid } from '../core/errors.js';
import { remembered } from '../core/store.js';
import { readVersion } from '../core/versions.js';

/** Every centre's row by its id as text, in alphabetical order. The same map until a centre changes. */
export async function currentCentres(store) {
  const known = remembered(store, 'centres', () => ({ version: -1 }));
  const version = await readVersion(store, 'centres');
  if (known.version !== version) {
    const rows = await store.db.selectFrom('centres').selectAll().execute();
    rows.sort((a, b) => compareText(a.name, b.name));
    Object.assign(known, { version, centres: new Map(rows.map((row) => [String(row.id), row])) });
  }
  return known.centres;
}

export async function requireCentre(store, centreId) {
  const centre = (await currentCentres(store)).get(centreId);
  if (!centre) throw invalid({ centreId: 'Choose a trade centre from the list' });
  return centre;
}
