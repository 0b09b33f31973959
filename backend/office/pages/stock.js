import { sumBy } from 'es-toolkit';
import { availableQty } from '#rules/stock';
import { readProduct } from '../../catalogue/editing.js';
import { readLocations } from '../../centres/editing.js';
import { recentChanges } from '../../core/changeLog.js';
import { lockForCount, readLevels, recordCounts } from '../../stock/counts.js';
import { readCountTimes } from '../../stock/countTimes.js';
import { COUNT_DUE_DAYS, withLastCounts } from '../../stock/locationCounts.js';
import { WAREHOUSE } from '../../stock/locations.js';
import { quantity } from '../../values/index.js';
import { formHandler, isUntouched, readForm, rowOf } from '../forms.js';
import { asked, matching, paged } from '../lists.js';
import { saveEdit } from '../logged.js';
import { render } from '../render.js';
import { ANY_STAFF, forbidden, isAdministrator, worksAt } from '../roles.js';

const withAvailable = (level) => ({ ...level, available: availableQty(level.onHand, level.held) });

/** The variant's figures at every location, zeros too. */
async function levelsOf(store, variantId) {
  const levels = new Map(
    (await readLevels(store, variantId, variantId)).map((level) => [level.locationId, level]),
  );
  const times = await readCountTimes(store, variantId, variantId);
  return (await readLocations(store)).map((location) =>
    withAvailable({
      location,
      countedAt: times.of({ variantId, locationId: location.id }),
      onHand: 0,
      held: 0,
      ...levels.get(location.id),
    }),
  );
}

/** As `levelsOf`, once no count or order can move the figures that the form changes. */
async function lockLevels(tx, variantId, body) {
  const edited = (await readLocations(tx)).filter(({ id }) => !isUntouched(body, `at${id}`));
  for (const { id } of edited.sort((a, b) => a.id - b.id)) await lockForCount(tx, id, variantId);
  return levelsOf(tx, variantId);
}

async function saveCounts(tx, { body, staff }, { id: variantId, productId, sku }, levels) {
  const columns = Object.fromEntries(levels.map(({ location }) => [location.id, { read: quantity }]));
  const stored = Object.fromEntries(levels.map(({ location, onHand }) => [location.id, onHand]));
  const typed = readForm(body, columns, { prefix: 'at', stored });
  const counted = levels.filter(({ location }) => location.id in typed);
  if (counted.length === 0) return null;
  if (!counted.every(({ location }) => worksAt(staff, location.id)))
    throw forbidden("Nothing was saved. You can change only your own location's stock.");

  await recordCounts(
    tx,
    counted.map(({ location: { id } }) => ({ variantId, productId, locationId: id, qty: typed[id] })),
  );
  const moves = counted.map(({ location, onHand }) => `${location.name} ${onHand} to ${typed[location.id]}`);
  return { subject: `stock:${variantId}`, summary: `${sku} on hand: ${moves.join('; ')}` };
}

/** The list's figures for this person, each as `[heading, figure, whether a location counts]`. */
function listColumns(staff, openLocations) {
  const isTheirs = (id) => worksAt(staff, id);
  const held = ['Held by orders', 'held', isTheirs];
  if (!isAdministrator(staff))
    return [['On hand', 'onHand', isTheirs], held, ['Available', 'available', isTheirs]];
  const isOpenCentre = (id) => id !== WAREHOUSE && openLocations.some((open) => open.id === id);
  return [
    ['Available at the warehouse', 'available', (id) => id === WAREHOUSE],
    ['Available at centres', 'available', isOpenCentre],
    held,
  ];
}

async function withFigures(store, variant, columns) {
  const levels = (await readLevels(store, variant.id, variant.id)).map(withAvailable);
  const figures = columns.map(([, figure, counts]) =>
    sumBy(levels, (level) => (counts(level.locationId) ? level[figure] : 0)),
  );
  return { ...variant, options: JSON.parse(variant.options), figures };
}

export default function stock(app, store) {
  app.get('/stock', ANY_STAFF, async (request, reply) => {
    const search = asked(request, 'q');
    const named = store.db
      .selectFrom('products')
      .select('id')
      .where(matching(search, ['name', 'brand']));
    const query = store.db
      .selectFrom('variants')
      .innerJoin('products', 'products.id', 'productId')
      .select([
        'variants.id',
        'sku',
        'options',
        'name',
        'variants.active',
        'products.active as productActive',
      ])
      .$if(search !== '', (all) =>
        all.where((eb) => eb.or([matching(search, ['sku']), eb('productId', 'in', named)])),
      )
      .orderBy('sku');
    const list = await paged(request, query);
    const open = (await readLocations(store)).filter(
      ({ id, active }) => active && worksAt(request.staff, id),
    );
    const locations = await withLastCounts(store, open);
    const columns = listColumns(request.staff, open);
    const variants = [];
    for (const variant of list.rows) variants.push(await withFigures(store, variant, columns));
    return render(reply, 'stock/list', {
      title: 'Stock',
      list,
      columns,
      variants,
      locations,
      COUNT_DUE_DAYS,
    });
  });

  async function show(request, reply) {
    const variant = await rowOf(store, request, 'variants', 'SKU');
    return render(reply, 'stock/edit', {
      title: `Stock of ${variant.sku}`,
      variant: { ...variant, options: JSON.parse(variant.options) },
      product: await readProduct(store, variant.productId),
      levels: (await levelsOf(store, variant.id)).filter(
        ({ location, onHand, held }) =>
          worksAt(request.staff, location.id) && (location.active || onHand + held > 0),
      ),
      // One entry may tell of several locations.
      changes: isAdministrator(request.staff) && (await recentChanges(store, `stock:${variant.id}`)),
    });
  }
  app.get('/stock/:id', ANY_STAFF, show);

  app.post(
    '/stock/:id',
    ANY_STAFF,
    formHandler(show, async (request, reply) => {
      const variant = await rowOf(store, request, 'variants', 'SKU');
      return saveEdit(store, reply, {
        page: `/stock/${variant.id}`,
        done: 'Stock saved.',
        lock: (tx) => lockLevels(tx, variant.id, request.body),
        save: (tx, levels) => saveCounts(tx, request, variant, levels),
      });
    }),
  );
}
