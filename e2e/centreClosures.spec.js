import { names, setTime, typePlace } from './support/centres.js';
import { GLOVE } from './support/demo.js';
import { test } from './support/staff.js';
import { expect } from './support/test.js';

const CLOSED = 'Hornby has closed for good';

async function openHornby(staff) {
  await staff.open('/centres?q=hornby');
  await staff.follow('Hornby');
}

test('a centre is shut on Easter Sunday and its anniversary day, until staff give an open date', async ({
  app,
  shop,
  page,
  staff,
}) => {
  await openHornby(staff);
  await staff.page.getByLabel('Open dates').fill('28/3/2027');
  await staff.press('Save');
  await staff.see('Saved.');

  // Onehunga has Sunday hours too.
  await setTime({ shop, page }, '2027-03-28T10:00:00+13:00');
  await app.open('/centres');
  await app.checkbox('Open now').click();
  await expect.poll(() => names(app)).toEqual(['Hornby']);

  // Show Day in Christchurch. Timaru had its day in September.
  await setTime({ shop, page }, '2027-11-12T10:00:00+13:00');
  await app.open('/centres');
  await typePlace(app, 'canterbury');
  await expect(app.centreRows()).toHaveText([
    /Christchurch.*Opens Sat 8:00am/,
    /Hornby.*Opens Sat 8:00am/,
    /Timaru.*Open until 5:00pm/,
  ]);
});

test('a buyer whose centre has closed for good is told, keeps the cart and orders elsewhere', async ({
  app,
  shop,
  staff,
}) => {
  await shop.setStock(GLOVE, { HBY: 40, CHC: 40 });
  await app.signIn('verified@example.com');
  await app.addToCart(GLOVE, 2);
  await app.goToCheckout({ centre: 'Hornby' });

  await openHornby(staff);
  await staff.page.getByLabel('Active').selectOption('no');
  await staff.press('Save');
  await staff.see('Saved.');

  await app.radio(/^Trading account/).click();
  await app.tap(/^Place order/);
  await app.see(CLOSED);
  await app.tap('Back');
  await app.see('Out of stock at Hornby');
  await app.see(CLOSED);
  await expect(app.button(/^Checkout/)).toBeDisabled();

  await app.tab('Shop').click();
  await app.tap('Safety');
  await app.tap('All Safety');
  await expect(app.button(/, (from )?\$/).first()).toContainText('Out of stock');
  await app.tap(new RegExp(`^${CLOSED}`));
  await typePlace(app, 'canterbury');
  await expect.poll(() => names(app)).toEqual(['Christchurch', 'Timaru']);
  await app.pickCentre('Christchurch');
  await app.placeOrder();
  await expect(app.fact('Delivery')).toContainText('Pickup at Christchurch');
});
