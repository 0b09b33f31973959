import { FOREMAN } from './support/demo.js';
import { expect, test } from './support/test.js';

test('a row that is one variant is added, counted and taken out without opening it', async ({
  app,
  shop,
  page,
}) => {
  await shop.addProduct('WEDGE', { name: 'Door Wedge', stock: { warehouse: 8 } });
  const qty = app.field('Quantity of Door Wedge in cart');
  await app.open('/search');
  await page.getByRole('searchbox').fill('door wedge');
  await app.doubleTap('Add 1 Door Wedge to cart');
  await expect(qty).toHaveValue('1');
  await app.tap('Decrease quantity of Door Wedge in cart');
  await app.tap('Add 1 Door Wedge to cart');
  await qty.fill('12');
  await app.see('Only 8 available by courier');
  await expect(qty).toHaveValue('8');

  await page.getByRole('searchbox').fill('rigger glove');
  await expect(app.button(/^Rigger Glove, Palmward, from/)).toBeVisible();
  await expect(app.button(/^Add 1 Rigger Glove/)).toHaveCount(0);
  await page.getByRole('searchbox').fill('SAF-20010-L');
  await app.tap('Add 1 Rigger Glove L to cart');
  await app.tab('Cart').click();
  await expect(app.field('Quantity of Door Wedge')).toHaveValue('8');
  await expect(app.field('Quantity of Rigger Glove L')).toHaveValue('1');
});

test('Buy again adds the last quantity, as far as the fulfilment has it, offline too', async ({
  app,
  shop,
}) => {
  await shop.setStock('SAF-20010-L', { warehouse: 0, TIU: 4, CHC: 50 });
  await app.signIn(FOREMAN);
  await expect(app.button('Find stock of Rigger Glove L')).toBeVisible();
  await app.tap(/Change courier or pickup/);
  await app.pickCentre('Timaru');
  await expect(app.button('View Rigger Glove, L, $9.89, Low stock (4)')).toBeVisible();
  await expect(app.button('Add 4 Rigger Glove L to cart')).toBeVisible();
  await app.tap(/Change courier or pickup/);
  await app.pickCentre('Christchurch');

  await app.saved('usualQty');
  await app.loseSignal();
  await app.open();
  await app.doubleTap('Add 6 Rigger Glove L to cart');
  await app.tap('View all');
  await expect(app.field('Quantity of Rigger Glove L in cart')).toHaveValue('6');
  await app.tap('Close');
  await app.tap('6 in cart: Rigger Glove L');
  await expect(app.field('Quantity of Rigger Glove L')).toHaveValue('6');
});

test('a guest sees what they viewed lately, and nothing of the buyer before them', async ({ app }) => {
  const view = async (sku) => {
    await app.openSku(sku);
    await app.see('Specifications');
    await app.savedProduct(sku);
  };
  await app.signIn(FOREMAN);
  await view('SAF-20030-9');
  await app.open('/account');
  await app.tap('Sign out');
  await app.tap('Yes, sign out');
  await app.tab('Shop').click();
  await expect(app.heading('Kia ora')).toBeVisible();
  await expect(app.heading(/Buy again|Viewed lately/)).toHaveCount(0);

  for (const sku of ['SAF-20010-L', 'SAF-20020-9', 'SAF-20010-M']) await view(sku);
  await app.open();
  await expect(app.button(/^View .*Glove/)).toHaveText([/Rigger Glove/, /Nitrile Foam Grip Glove/]);
  await app.tap(/^View Nitrile/);
  await expect(app.heading('Nitrile Foam Grip Glove')).toBeVisible();
});

for (const [reducedMotion, transform] of [
  ['no-preference', 'matrix(0.93, 0, 0, 0.93, 0, 0)'],
  ['reduce', 'none'],
])
  test(`a pressed tile shrinks, or only dims, with motion at ${reducedMotion}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open();
    await app.button('Safety').hover();
    await page.mouse.down();
    await expect(app.button('Safety')).toHaveCSS('opacity', transform === 'none' ? '0.7' : '1');
    await expect(app.button('Safety')).toHaveCSS('transform', transform);
  });
