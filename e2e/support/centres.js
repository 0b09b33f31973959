export const WELLINGTON = { latitude: -41.28664, longitude: 174.77557 };

export const names = (app) =>
  app.centreRows().evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(',')[0]));

export const typePlace = (app, text) =>
  app.page.getByRole('searchbox', { name: 'Centre or region' }).fill(text);

export async function stockOnlyAt(shop, sku, levels) {
  const { items } = (await shop.api.get('/centres')).body;
  await shop.setStock(sku, { ...Object.fromEntries(items.map(({ code }) => [code, 0])), ...levels });
}

/** Sets the clock of both the server and the phone. */
export async function setTime({ shop, page }, time) {
  shop.setClock(time);
  await page.clock.setSystemTime(new Date(time));
}
