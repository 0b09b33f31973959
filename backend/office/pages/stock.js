import { availableQty } from '#rules/stock';
import { readProduct } from '../../catalogue/editing.js';
import { readLocations } from '../../centres/editing.js';
import { recentChanges } from '../../core/changeLog.js';
import { readLevels, recordCounts } from '../../stock/counts.js';
import { readCountTimes } from '../../stock/countTimes.js';
import { COUNT_DUE_DAYS, withLastCounts } from '../../stock/locationCounts.js';
import { WAREHOUSE } from '../../stock/locations.js';
import { quantity } from '../../values/index.js';
import { formHandler, NO_CHANGES, readForm, rowOf } from '../forms.js';
import { asked, matching, paged } from '../lists.js';
import { logged } from '../logged.js';
import { finish, render } from '../render.js';

const withAvailable = (level) => ({ ...level, available: availableQty(level.onHand, level.held) });

const sum = (levels, figure) => levels.reduce((total, level) => total + level[figure], 0);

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

async function withTotals(store, variant, openLocations) {
  const levels = (await readLevels(store, variant.id, variant.id)).map(withAvailable);
  const onSale = levels.filter(({ locationId }) => openLocations.some(({ id }) => id === locationId));
  const warehouse = sum(
    levels.filter(({ locationId }) => locationId === WAREHOUSE),
    'available',
  );
  return {
    ...variant,
    options: JSON.parse(variant.options),
    warehouse,
    centres: sum(onSale, 'available') - warehouse,
    held: sum(levels, 'held'),
  };
}

export default function stock(app, store) {
  app.get('/stock', async (request, reply) => {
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
    const open = (await readLocations(store)).filter(({ active }) => active);
    const locations = await withLastCounts(store, open);
    const variants = [];
    for (const variant of list.rows) variants.push(await withTotals(store, variant, open));
    return render(reply, 'stock/list', { title: 'Stock', list, variants, locations, COUNT_DUE_DAYS });
  });

  async function show(request, reply) {
    const variant = await rowOf(store, request, 'variants', 'SKU');
    return render(reply, 'stock/edit', {
      title: `Stock of ${variant.sku}`,
      variant: { ...variant, options: JSON.parse(variant.options) },
      product: await readProduct(store, variant.productId),
      levels: (await levelsOf(store, variant.id)).filter(
        ({ location, onHand, held }) => location.active || onHand + held > 0,
      ),
      changes: await recentChanges(store, `stock:${variant.id}`),
    });
  }
  app.get('/stock/:id', show);

  app.post(
    '/stock/:id',
    formHandler(show, async (request, reply) => {
      const { id: variantId, productId, sku } = await rowOf(store, request, 'variants', 'SKU');
      const levels = await levelsOf(store, variantId);
      const columns = Object.fromEntries(levels.map(({ location }) => [location.id, { read: quantity }]));
      const stored = Object.fromEntries(levels.map(({ location, onHand }) => [location.id, onHand]));
      const typed = readForm(request.body, columns, { prefix: 'at', stored });
      const counted = levels.filter(({ location }) => location.id in typed);
      if (counted.length === 0) return finish(reply, `/stock/${variantId}`, NO_CHANGES);

      await logged(store, request, async (tx) => {
        await recordCounts(
          tx,
          counted.map(({ location }) => ({
            variantId,
            productId,
            locationId: location.id,
            qty: typed[location.id],
          })),
        );
        const moves = counted.map(
          ({ location, onHand }) => `${location.name} ${onHand} to ${typed[location.id]}`,
        );
        return { subject: `stock:${variantId}`, summary: `${sku} on hand: ${moves.join('; ')}` };
      });
      return finish(reply, `/stock/${variantId}`, 'Stock saved.');
    }),
  );
}
