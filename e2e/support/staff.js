import { setTimeout as sleep } from 'node:timers/promises';
import { DEMO_STAFF_EMAIL } from '../../backend/demo/people.js';
import { addStaff } from '../../backend/office/staff.js';
import { expect, test as base } from './test.js';

// A little over the time in which the back office takes two clicks for one.
const DELIBERATE_MS = 650;

function staffOn(page, shop, password) {
  const staff = {
    page,
    open: (path) => page.goto(`${shop.url}/office${path}`),
    /** Clicks as somebody does who has read the page first. */
    async click(control, options) {
      await control.waitFor();
      await page.waitForLoadState('domcontentloaded');
      await sleep(DELIBERATE_MS);
      await control.click(options);
    },
    follow: (name) => staff.click(page.getByRole('link', { name, exact: true })),
    press: (name) => staff.click(page.getByRole('button', { name, exact: true })),
    see: (text) => expect(page.getByRole('main')).toContainText(text),
    async signIn() {
      await page.getByLabel('Email').fill(DEMO_STAFF_EMAIL);
      await page.getByLabel('Password').fill(password);
      await staff.press('Sign in');
    },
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

    const staff = staffOn(page, shop, await addStaff(shop.store, DEMO_STAFF_EMAIL));
    await staff.open('');
    await staff.signIn();
    await use(staff);
    await context.close();
    expect(faults).toEqual([]);
  },
});

export { expect };
