import assert from 'node:assert/strict';
import { startOffice } from './office.js';

export const isPublic = (path) => /^\/(sign-in$|static\/|fonts\/)/.test(path);

/** A shop with one of everything, so that id 1 is a record on every page, and the office's routes. */
export async function fullOffice(t) {
  const shop = await startOffice(t);
  const routes = shop.routes
    .filter(({ url }) => url.startsWith('/office'))
    .flatMap(({ method, url }) =>
      [method].flat().map((one) => ({ method: one, path: url.slice('/office'.length) })),
    )
    .filter(({ method }) => method !== 'HEAD');
  await shop.order();
  await shop.buyer.post('/enquiries', { topic: 'other', message: 'Do you open on Saturdays?' });
  assert.ok(routes.filter(({ path }) => !isPublic(path)).length > 40);
  return { ...shop, routes };
}

export const withIds = (path, id = '1') =>
  path.replace(':id', id).replace(':kind', id === '1' ? 'stock' : id);
