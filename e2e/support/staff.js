import { DEMO_STAFF_EMAIL } from '../../backend/demo/people.js';
import { addStaff } from '../../backend/office/staff.js';
import { expect, test as base } from './test.js';

function staffOn(page, shop) {
  const staff = {
    page,
    open: (path) => page.goto(`${shop.url}/office${path}`),
    follow: (name) => page.getByRole('link', { name, exact: true }).click(),
    press: (name) => page.getByRole('button', { name, exact: true }).click(),
    see: (text) => expect(page.getByRole('main')).toContainText(text),
    async search(section, words) {
      await staff.follow(section);
      await page.getByRole('searchbox').fill(words);
      await staff.press('Search');
    },
    async openOrder(number) {
      await staff.search('Orders', number);
      await staff.follow(number);
    },
  };
  return staff;
}

/** Adds `staff`, signed in to the back office at a desk. A script error or a blocked resource fails the test. */
export const test = base.extend({
  async staff({ shop, browser }, use) {
    const context = await browser.newContext({ viewport: { width: 1280, height: 900 }, hasTouch: false });
    const page = await context.newPage();
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on(
      'console',
      (message) => /Content Security Policy/i.test(message.text()) && faults.push(message.text()),
    );

    const staff = staffOn(page, shop);
    await staff.open('');
    await page.getByLabel('Email').fill(DEMO_STAFF_EMAIL);
    await page.getByLabel('Password').fill(await addStaff(shop.store, DEMO_STAFF_EMAIL));
    await staff.press('Sign in');
    await use(staff);
    await context.close();
    expect(faults).toEqual([]);
  },
});

export { expect };
