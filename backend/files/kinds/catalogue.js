import { counted } from '#rules/text';
import { CategoryTree } from '../../catalogue/categoryEditing.js';
import { productPages, saveProducts } from '../../catalogue/editing.js';
import { readLevelsAt } from '../../stock/counts.js';
import { WAREHOUSE } from '../../stock/locations.js';
import { quoted } from '../../values/index.js';
import { asCell } from '../records.js';
import { FileProblem } from '../report.js';
import { openTable } from '../sheets/table.js';
import { inBatches } from './catalogueBatches.js';
import { keyColoursById } from './catalogueColours.js';
import { columns, optionColumns } from './catalogueColumns.js';
import { planEdits } from './catalogueEdits.js';
import { CataloguePictures } from './cataloguePictures.js';
import { readRows, readStored } from './catalogueRows.js';

export const unit = 'Variants';

// Such a column would otherwise be ignored, and the file would seem to have set its prices.
function refusePriceWithGst(table) {
  const column = table.others.find(({ key }) =>
    /(inc[a-z]*|with)(gst|tax)|(gst|tax)inc|priceincl?$/.test(key),
  );
  if (!column || table.has('price')) return;
  throw new FileProblem(
    `${quoted(column.title)} includes GST, but the store adds GST itself. Give prices excluding GST, in a column titled "price".`,
    table.headerRow,
  );
}

async function noteUnusedQuantities(variants, stored, { store, report }) {
  const given = [...variants.values()].filter(
    ({ key, values }) => values.warehouse_qty !== undefined && stored.variants.has(key),
  );
  if (given.length === 0) return;
  const onHand = await readLevelsAt(store, WAREHOUSE);
  const unused = given.filter(
    ({ key, values }) => values.warehouse_qty !== (onHand.get(stored.variants.get(key).id) ?? 0),
  );
  if (unused.length === 0) return;
  const message = `This is only for new SKUs, so ${counted(unused.length, 'figure')} went unused. Change stock with a stock file.`;
  report.note(unused[0].row, 'warehouse_qty', message);
}

export async function check(bytes, job) {
  const { store, report } = job;
  const table = await openTable(bytes, { columns }, { ...job, progress: (done) => job.progress(done / 2) });
  refusePriceWithGst(table);
  table.noteIgnored();
  const stored = await readStored(store);
  const { products, variants } = await readRows(table, stored, report);

  const pictures = new CataloguePictures(job);
  const pictured = [...products.values()].filter(({ values }) => values.images);
  const firstRows = pictured.flatMap(({ values, rows }) => values.images.map((name) => [name, rows.images]));
  await pictures.check(new Map(firstRows.reverse()), (done) => job.progress(0.5 + done / 2));
  for (const record of products.values())
    if (record.values.image_colours) keyColoursById(record, pictures, report);
  for (const { values } of pictured) values.images = pictures.idsOf(values.images);

  const edits = planEdits({ products, variants }, stored, report);
  report.refuseIfFaulty();
  await noteUnusedQuantities(variants, stored, job);
  return { ...inBatches(edits, variants, stored), pictures };
}

export async function* write({ batches, movesFrom, pictures }, { store }) {
  for (const [at, batch] of batches.entries()) {
    await pictures.save(batch.flatMap(({ fields }) => fields.pictureIds ?? []));
    await saveProducts(store, batch, movesFrom);
    yield (at + 1) / batches.length;
  }
}

// Pictures are left out: their files are not kept, and an absent column changes nothing.
const EXPORTED = Object.keys(columns).filter((name) => !name.startsWith('image') && !(name in optionColumns));

export async function* exportRows(store) {
  const tree = await CategoryTree.read(store);
  const onHand = await readLevelsAt(store, WAREHOUSE);
  const cellsOf = (product, variant, at) => ({
    // Long text goes on the first row only, so that there is one cell to edit.
    ...(at === 0 && { description: product.description, specs: product.specs, standards: product.standards }),
    ...(at === 0 && { product_active: product.active }),
    sku: variant.sku,
    product_code: product.code,
    name: product.name,
    brand: product.brand,
    category: tree.path(product.categoryId),
    options: variant.options,
    active: variant.active,
    warehouse_qty: onHand.get(variant.id) ?? 0,
  });
  yield [EXPORTED];
  for await (const page of productPages(store)) {
    yield page.flatMap((product) =>
      product.variants.map((variant, at) => {
        const cells = cellsOf(product, variant, at);
        return EXPORTED.map((name) =>
          name === 'price' ? { cents: variant.priceCents } : asCell(cells[name]),
        );
      }),
    );
  }
}
