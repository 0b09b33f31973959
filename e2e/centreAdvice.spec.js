import { names, setTime, stockOnlyAt, typePlace, WELLINGTON } from './support/centres.js';
import { GLOVE } from './support/demo.js';
import { expect, test } from './support/test.js';

const CARTERTON = { latitude: -41.0245, longitude: 175.5277 };
const WEDNESDAY = '2027-03-10T09:00:00+13:00';
const SATURDAY = '2027-03-13T09:00:00+13:00';
const SHIRT = 'WOR-10010-S-NVY';
const BRAND_FILL = 'rgb(15, 118, 110)';

test.use({ geolocation: CARTERTON, permissions: ['geolocation'] });

const advice = (app) => app.sheet().getByTestId('recommendation');

/** The recommendation's filled buttons. */
const mainButtons = (app) =>
  advice(app)
    .getByRole('button')
    .evaluateAll(
      (buttons, fill) =>
        buttons
          .filter((button) =>
            [...button.querySelectorAll('*')].some((part) => getComputedStyle(part).backgroundColor === fill),
          )
          .map((button) => button.ariaLabel),
      BRAND_FILL,
    );

async function openCartList(app) {
  await app.open('/cart');
  await app.radio('Pickup').click();
}

test('a cart’s recommendation says when the centre opens, offers an open one, and obeys the filters', async ({
  app,
  shop,
  page,
}) => {
  await stockOnlyAt(shop, GLOVE, { MRO: 20, PET: 20, PMR: 20, WLG: 3 });
  await setTime({ shop, page }, SATURDAY);
  await app.addToCart(GLOVE, 12);
  await openCartList(app);
  await expect(advice(app)).toContainText(/Nearest with everything: Masterton, 13 km\s*Opens Mon 7:30am/);
  await expect(advice(app)).toContainText(/Nearest open today: Petone, 60 km\s*Open until 12:00pm/);
  expect(await mainButtons(app)).toEqual(['Pick up at Petone']);

  await app.checkbox('Open now').click();
  await expect(advice(app)).toContainText(/Nearest with everything: Petone, 60 km\s*Open until 12:00pm/);
  await expect(app.sheet()).not.toContainText('Masterton');
  await typePlace(app, 'auckland');
  await expect(advice(app)).toHaveText('None of these centres has everything.');
  await typePlace(app, 'palmerston');
  await expect(app.sheet()).not.toContainText('Petone');
  await app.tap('Pick up at Palmerston North');
  await app.see('Pickup at Palmerston North');
});

test('a product’s page and its list say when the nearest opens, and offer an open one', async ({
  app,
  shop,
  page,
}) => {
  await stockOnlyAt(shop, GLOVE, { MRO: 20, PET: 20 });
  await setTime({ shop, page }, SATURDAY);
  await app.openSku(GLOVE);
  await app.field('Quantity').fill('12');
  await app.see('Nearest with 12: Masterton, 13 km. Opens Mon 7:30am');
  await app.see('Nearest open today: Petone, 60 km. Open until 12:00pm');
  await app.tap('Check trade centre stock');
  await expect(advice(app)).toContainText(/Nearest with 12: Masterton, 13 km\s*Opens Mon 7:30am/);
  await app.checkbox('Open now').click();
  await expect(advice(app)).toContainText('Nearest with 12: Petone');
  await app.tap('Pick up at Petone');
  await expect(app.fact('Pickup at Petone')).toContainText('20 available');
});

test('a centre over 100 km away or across Cook Strait is named, but is not the main button', async ({
  app,
  shop,
  page,
  context,
}) => {
  await context.setGeolocation(WELLINGTON);
  await stockOnlyAt(shop, GLOVE, { MRO: 20, PMR: 20, BHE: 20 });
  await setTime({ shop, page }, WEDNESDAY);
  await app.addToCart(GLOVE, 12);
  await openCartList(app);
  for (const [typed, place, mains] of [
    ['', 'Masterton, 82 km', ['Pick up at Masterton']],
    ['manawatu', 'Palmerston North, 125 km', []],
    ['marlborough', 'Blenheim, 73 km, South Island', []],
  ]) {
    await typePlace(app, typed);
    await expect(advice(app)).toContainText(place);
    expect(await mainButtons(app)).toEqual(mains);
  }
});

test('a product’s list counts what is already in the cart', async ({ app, shop }) => {
  await stockOnlyAt(shop, GLOVE, { MRO: 40, PET: 42 });
  await app.addToCart(GLOVE, 12);
  await app.field('Quantity').fill('30');
  await app.see('Nearest with 42: Petone');
  await app.see('Counting the 12 in your cart');
  await app.tap('Check trade centre stock');
  await expect(app.sheet()).toContainText('Plus 12 in your cart');
  await expect(app.button(/^Masterton,/)).toContainText('Only 40 of the 42 you need');
  await app.checkbox('Has enough').click();
  await expect.poll(() => names(app)).toEqual(['Petone']);
});

for (const located of [true, false]) {
  test(`five centres show without scrolling at 390×844, ${located ? 'nearest first' : 'A to Z'}`, async ({
    app,
    shop,
    page,
    context,
  }) => {
    const expectFive = async () => {
      await expect(advice(app)).toContainText(located ? 'Nearest open today' : '2 centres have');
      for (const at of [0, 4]) await expect(app.centreRows().nth(at)).toBeInViewport({ ratio: 1 });
    };
    if (!located) await context.clearPermissions();
    await page.setViewportSize({ width: 390, height: 844 });
    const skus = [GLOVE, 'SAF-20160-WHT', SHIRT];
    for (const sku of skus) await stockOnlyAt(shop, sku, { warehouse: 50, MRO: 20, PET: 20, WLG: 1 });
    await setTime({ shop, page }, SATURDAY);
    for (const sku of skus) await app.addToCart(sku, 2);

    await app.tap('Check trade centre stock');
    await expectFive();
    await openCartList(app);
    await expectFive();
  });
}
