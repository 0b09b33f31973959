import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pictureIdOf } from '../media/pictures.js';
import { pictureUrl } from '../media/urls.js';
import { orderRequest } from '../testing/buyers.js';
import { assertFileRefused, csv, everything, load, picture } from '../testing/files.js';
import { startOffice } from '../testing/office.js';
import { startReleasedServer } from '../testing/released.js';

const readPicture = (name) => picture(name.replace('.png', ''));
const idOf = async (name) => pictureIdOf(await readPicture(name));
const urlOf = async (name) => pictureUrl(await idOf(name), 'list');

const shirts = (colours = '', title = 'image_colours') =>
  csv(
    `sku,product_code,name,brand,category,price,size,colour,warehouse_qty,images,${title}`,
    `TEE-N,TEE,Tee,Kauri,Safety,10,M,Navy,5,navy.png | white.png | khaki.png,${colours}`,
    'TEE-K,TEE,,,,10,M,Khaki,5,,',
    'TEE-R,TEE,,,,10,M,Red,5,,',
  );

async function shopWith(t, file) {
  const shop = await startOffice(t);
  await load(shop.store, 'catalogue', file, { readPicture });
  return { ...shop, tee: async () => (await shop.api.get('/products/3')).body };
}

test('a variant, and its line on an order, take the picture of their colour', async (t) => {
  const shop = await shopWith(t, shirts('navy.png: Navy | khaki.png: KHAKI'));
  const { imageUrl, imageColours, variants } = await shop.tee();
  assert.deepEqual([imageUrl, imageColours], [await urlOf('navy'), ['Navy', null, 'Khaki']]);
  assert.deepEqual(Object.fromEntries(variants.map((variant) => [variant.sku, variant.imageUrl])), {
    'TEE-N': await urlOf('navy'),
    'TEE-K': await urlOf('khaki'),
    'TEE-R': await urlOf('white'),
  });

  const khaki = variants.find(({ sku }) => sku === 'TEE-K');
  assert.equal((await shop.api.get(`/variants?ids=${khaki.id}`)).body.items[0].imageUrl, khaki.imageUrl);
  const { body } = await shop.buyer.order(orderRequest([[khaki, 1]]));
  assert.equal(body.order.lines[0].imageUrl, khaki.imageUrl);
});

test('a file without image_colours gives every variant the first picture, and undoes no colour', async (t) => {
  const shop = await shopWith(t, shirts('', 'description'));
  const { variants } = await shop.tee();
  assert.deepEqual([...new Set(variants.map(({ imageUrl }) => imageUrl))], [await urlOf('navy')]);

  await load(shop.store, 'catalogue', shirts('khaki.png: Khaki'), { readPicture });
  const { products } = await everything(shop.store);
  await load(shop.store, 'catalogue', shirts('khaki.png: Khaki'), { readPicture });
  await load(shop.store, 'catalogue', shirts('', 'description'), { readPicture });
  assert.deepEqual((await everything(shop.store)).products, products);
});

test('a colour that the product lacks, or a picture that it lacks, is refused', async (t) => {
  const { store } = await startOffice(t);
  const refused = (cell, message) =>
    assertFileRefused(store, 'catalogue', shirts(cell), message, { readPicture });
  await refused('navy.png: Nvy', /"TEE" does not come in "Nvy"/);
  await refused('red.png: Red', /"red.png" is not in this product's images/);
});

test('staff give a picture its colour, and take it away', async (t) => {
  const { office, tee } = await shopWith(t, shirts());
  const field = `colour-${await idOf('khaki')}`;
  const choose = async (colour, page) =>
    office.press(page ?? (await office.get('/products/3')), 'Save colours', { [field]: colour });
  const stale = await office.get('/products/3');

  await choose('Khaki');
  assert.match((await choose('Pink')).text, /Choose one from the list/);
  assert.match((await choose('Red', stale)).text, /has since been changed to "Khaki"/);
  assert.deepEqual((await tee()).imageColours, [null, null, 'Khaki']);
  await choose('');
  assert.deepEqual((await tee()).imageColours, [null, null, null]);

  await choose('Khaki');
  await office.post('/products/3/pictures/remove', { picture: await idOf('khaki') });
  await office.upload('/products/3/pictures', {}, [['pictures', 'k.png', await picture('khaki')]]);
  assert.deepEqual((await tee()).imageColours, [null, null, null]);
});

test("a released store's pictures belong to no colour", async (t) => {
  const { api } = await startReleasedServer(t);
  const { imageUrl, imageUrls, imageColours, variants } = (await api.get('/products/1')).body;
  assert.deepEqual(
    imageColours,
    imageUrls.map(() => null),
  );
  assert.deepEqual(
    variants.map((variant) => variant.imageUrl),
    [imageUrl, imageUrl],
  );
});
