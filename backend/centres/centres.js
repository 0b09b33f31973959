import { compareText } from '#rules/text';
import { invalid } from '../core/errors.js';
import { remembered } from '../core/store.js';
import { readVersions } from '../core/versions.js';

/** Every centre's row by its id as text, in alphabetical order. The same map until a centre changes. */
export async function currentCentres(store, versions) {
  const known = remembered(store, 'centres', () => ({ version: -1 }));
  const { centres: version } = versions ?? (await readVersions(store));
  if (known.version !== version) {
    const rows = await store.db.selectFrom('centres').selectAll().execute();
    rows.sort((a, b) => compareText(a.name, b.name));
    Object.assign(known, { version, centres: new Map(rows.map((row) => [String(row.id), row])) });
  }
  return known.centres;
}

export async function requireCentre(store, centreId, versions) {
  const centre = (await currentCentres(store, versions)).get(centreId);
  if (!centre) throw invalid({ centreId: 'Choose a trade centre from the list' });
  return centre;
}
