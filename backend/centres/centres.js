import { closedForGoodText } from '#rules/centres';
import { invalid } from '../core/errors.js';
import { remembered } from '../core/store.js';
import { readVersions } from '../core/versions.js';
import { readCentres } from './editing.js';

/** A location that holds no stock. */
const NOWHERE = -1;

/** Every centre by its id as text, in alphabetical order, hidden ones too. The same map until one changes. */
export async function currentCentres(store, versions) {
  const known = remembered(store, 'centres', () => ({ version: -1 }));
  const { centres: version } = versions ?? (await readVersions(store));
  if (known.version !== version) {
    const centres = new Map((await readCentres(store)).map((centre) => [String(centre.id), centre]));
    Object.assign(known, { version, centres });
  }
  return known.centres;
}

async function knownCentre(store, centreId, versions) {
  const centre = (await currentCentres(store, versions)).get(centreId);
  if (!centre) throw invalid({ centreId: 'Choose a trade centre from the list' });
  return centre;
}

/** The centre that a new order names, which must still trade. */
export async function requireCentre(store, centreId) {
  const centre = await knownCentre(store, centreId);
  if (!centre.active) throw invalid({ centreId: closedForGoodText(centre) });
  return centre;
}

/** Where to read a centre's stock. A buyer whose centre has closed can still browse, with nothing in stock. */
export async function shelvesOf(store, centreId, versions) {
  const centre = await knownCentre(store, centreId, versions);
  return centre.active ? centre.id : NOWHERE;
}
