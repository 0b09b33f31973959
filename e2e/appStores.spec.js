import AxeBuilder from '@axe-core/playwright';
import { DEMO_PASSWORD } from '../backend/demo/people.js';
import { storedOn } from './support/account.js';
import { FOREMAN } from './support/demo.js';
import { expect, test } from './support/test.js';

test.use({
  shopSettings: {
    STORE_PRIVACY_URL: 'https://example.com/privacy',
    STORE_TERMS_URL: 'https://example.com/terms',
  },
});

test('Register and Account link the supplier’s policies', async ({ app, page }) => {
  for (const path of ['/register', '/account']) {
    await app.open(path);
    await expect(page.getByRole('link')).toHaveText(['Privacy policy', 'Terms of trade']);
  }
});

test('an account is deleted on the web after a slip, and its phone clears itself', async ({
  app,
  page,
  shop,
}) => {
  await app.signIn(FOREMAN);
  const web = await page.context().newPage();
  const submit = async (password) => {
    await web.getByLabel('Password').fill(password);
    await web.getByRole('button', { name: 'Delete my account for good' }).click();
  };
  await web.goto(`${shop.url}/delete-account`);
  await web.getByLabel('Email').fill(FOREMAN);
  await submit('a slip');
  await expect(web.getByRole('alert')).toContainText('do not match');
  for (const colorScheme of ['light', 'dark']) {
    await web.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page: web }).analyze()).violations).toEqual([]);
  }
  await submit(DEMO_PASSWORD);
  await expect(web.getByRole('heading')).toHaveText('Your account is deleted');

  await app.open('/account');
  await expect.poll(() => storedOn(page)).not.toMatch(new RegExp(`${FOREMAN}|session-token`));
});
