import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { csv, everything, exportedRows, load, picture } from '../../testing/files.js';
import { shownValues, startOffice } from '../../testing/office.js';

/** What buyers get for a page's product, once the server has had its second to notice. */
async function asBuyersSee({ api, clock }, path) {
  clock.advance(1000);
  return api.get(path);
}

const edit = async (office, path, form, typed) =>
  office.post(path + form, { ...shownValues(await office.get(path)), ...typed });

test('staff create a category and a product, and buyers can order it', async (t) => {
  const shop = await startOffice(t);
  const category = await shop.office.post('/categories/new', { name: 'Pōtae', parentId: '1' });
  const page = await shop.office.post('/products/new', {
    name: 'Hard Hat',
    brand: 'Kauri',
    code: 'HAT',
    categoryId: category.path.split('/').at(-1),
    active: 'yes',
    specs: 'Shell: ABS\r\nVents: 6',
    'new0.sku': 'HAT-W',
    'new0.options': 'Colour: White',
    'new0.price': '$12.90',
    'new0.warehouseQty': '5',
    'new2.sku': 'HAT-R',
    'new2.options': 'Colour: Red',
    'new2.price': '13',
  });
  assert.match(page.text, /Created product HAT [^·]+· staff@example.com/);
  const { body } = await asBuyersSee(shop, page.path);
  assert.deepEqual([body.specs, body.optionNames], [{ Shell: 'ABS', Vents: '6' }, ['Colour']]);
  assert.deepEqual(
    body.variants.map(({ sku, priceCents, warehouseQty }) => [sku, priceCents, warehouseQty]),
    [
      ['HAT-R', 1300, 0],
      ['HAT-W', 1290, 5],
    ],
  );
  assert.match(
    (await shop.office.get('/products?q=hat-r&category=1')).text,
    /Hard Hat Kauri HAT Safety > Pōtae 2 \$12.90/,
  );
});

test('a refused form saves nothing, marks its fields and keeps what was typed', async (t) => {
  const { office, store } = await startOffice(t);
  const before = await everything(store);
  const page = await office.post('/products/new', {
    name: 'Hard Hat',
    code: 'GLV',
    categoryId: '1',
    active: 'yes',
    'new0.sku': '0017',
    'new0.price': 'cheap',
  });
  assert.equal(page.status, 422);
  assert.deepEqual(
    [...page.html.matchAll(/name="([^"]+)" aria-invalid/g)].map(([, name]) => name),
    ['brand', 'code', 'new0.sku', 'new0.price'],
  );
  assert.match(page.html, /value="Hard Hat"[^]*value="cheap"/);

  assert.match(
    (await edit(office, '/products/1', '/variants', { 'v1.options': 'Size: L' })).text,
    /GLV-M and GLV-L have the same options/,
  );
  assert.match((await edit(office, '/products/1', '', { categoryId: '999' })).text, /Choose a category/);
  assert.deepEqual(await everything(store), before);
});

test('saving a form changes only what was typed, and can clear a field', async (t) => {
  const { office, store } = await startOffice(t);
  const shown = shownValues(await office.get('/products/1'));
  assert.match((await office.post('/products/1', shown)).text, /nothing to save/);
  await load(store, 'catalogue', csv('sku,name,price', 'GLV-M,Renamed,30'));

  await office.post('/products/1', { ...shown, description: '' });
  const page = await office.post('/products/1/variants', {
    ...shown,
    'v2.price': '25',
    'v1.options': 'Fit: M',
    'v2.options': 'Fit: L',
  });
  assert.match(page.text, /Price "19.99" to "25.00"/);
  const [medium, large] = await exportedRows(store, 'catalogue');
  assert.deepEqual(
    [medium.name, medium.description, medium.price, large.price, large.options],
    ['Renamed', '', '30.00', '25.00', 'Fit: L'],
  );
});

test('a variant or a product is deactivated', async (t) => {
  const shop = await startOffice(t);
  await edit(shop.office, '/products/1', '/variants', { 'v1.active': 'no' });
  assert.deepEqual(
    (await asBuyersSee(shop, '/products/1')).body.variants.map(({ sku }) => sku),
    ['GLV-L'],
  );
  await edit(shop.office, '/products/1', '', { active: 'no' });
  assert.equal((await asBuyersSee(shop, '/products/1')).status, 404);
  assert.match((await shop.office.get('/products?q=totara')).text, /Rigger Glove Tōtara Inactive/);
});

test('pictures are resized, ordered and removed, and a bad one is refused', async (t) => {
  const shop = await startOffice(t);
  const { office } = shop;
  const upload = (...files) =>
    office.upload(
      '/products/1/pictures',
      {},
      files.map(([name, bytes]) => ['pictures', name, bytes]),
    );
  const product = async () => (await asBuyersSee(shop, '/products/1')).body;
  const widthOf = async (url) =>
    (await sharp(await (await fetch(shop.url + url)).arrayBuffer()).metadata()).width;

  const page = await upload(['a.png', await picture('orange', 2000)], ['b.png', await picture('teal')]);
  const { imageUrl, imageUrls } = await product();
  assert.deepEqual([await widthOf(imageUrl), await widthOf(imageUrls[0])], [288, 1080]);

  const second = [...page.html.matchAll(/name="picture" value="(\w+)"/g)].at(-1)[1];
  await office.post('/products/1/pictures/first', { picture: second });
  assert.deepEqual((await product()).imageUrls, imageUrls.toReversed());
  await office.post('/products/1/pictures/remove', { picture: second });

  assert.match((await upload(['notes.png', 'words'])).text, /notes.png: That file is not a picture/);
  assert.match((await upload(['huge.png', Buffer.alloc(10 * 1024 * 1024 + 1)])).text, /at most 10 MB/);
  assert.deepEqual((await product()).imageUrls, [imageUrls[0]]);
});

test('categories are renamed, moved, ordered, pictured and removed, and stay a tree', async (t) => {
  const shop = await startOffice(t);
  const { office } = shop;
  const [safety, gloves, engineering] = ['/categories/1', '/categories/2', '/categories/3'];
  assert.match((await edit(office, safety, '', { parentId: '2' })).text, /cannot go inside itself/);
  assert.match((await edit(office, engineering, '', { name: 'SAFETY' })).text, /already has this name/);
  assert.match((await office.post(`${gloves}/remove`)).text, /Move its products/);

  await edit(office, gloves, '', { name: 'Hands', parentId: '', sortOrder: '-1' });
  await office.upload(`${gloves}/picture`, {}, [['picture', 'a.png', await picture()]]);
  await office.post(`${safety}/remove`);
  const { items } = (await asBuyersSee(shop, '/categories')).body;
  assert.deepEqual(
    items.map(({ name, parentId, imageUrl }) => [name, parentId, Boolean(imageUrl)]),
    [
      ['Hands', null, true],
      ['Engineering', null, false],
    ],
  );
});
