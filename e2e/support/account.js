import { FOREMAN } from './demo.js';

export const FARM = {
  Label: 'Farm',
  'Street address': '1180 Test Road',
  'Suburb or RD number': 'RD 2',
  'Town or city': 'Ōpōtiki',
  Postcode: '0626',
};

export async function openFromAccount(app, row, email = FOREMAN) {
  await app.signIn(email);
  await app.tab('Account').click();
  await app.tap(row);
}
export const meOf = async (phone) => (await phone.get('/me')).body;

export const storedOn = (page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

/** The next such request reaches the server, and the signal goes before its reply, until `regainSignal`. */
export async function loseSignalAfter(page, method, path) {
  let lost = false;
  await page.route('**/api/**', async (route) => {
    const request = route.request();
    if (!lost) {
      if (request.method() !== method || !request.url().endsWith(`/api${path}`)) return route.fallback();
      lost = true;
      await route.fetch();
    }
    return route.abort();
  });
}

/** Such requests reach the server, but their replies wait until the function that this gives is called. */
export async function holdReplies(page, method, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/api${path}`, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    const response = await route.fetch();
    await released;
    return route.fulfill({ response });
  });
  return release;
}
