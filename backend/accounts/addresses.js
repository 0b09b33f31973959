import { isEmptyObject } from 'es-toolkit';
import { LIMITS } from '#rules/limits';
import { notFound, refused, stale } from '../core/errors.js';
import { requestDigest } from '../core/secrets.js';
import { changesTo, isStale } from './revisions.js';
import { lockUser } from './users.js';

const showAddress = (row) => ({
  id: String(row.id),
  userId: String(row.userId),
  label: row.label,
  line1: row.line1,
  line2: row.line2,
  suburb: row.suburb,
  city: row.city,
  postcode: row.postcode,
  isDefault: row.isDefault === 1,
  revision: row.revision,
});

const readBook = (store, userId) =>
  store.db
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('id')
    .execute();

export const listAddresses = async (store, userId) => (await readBook(store, userId)).map(showAddress);

const withBook = (store, userId, work) =>
  store.transact(async (tx) => {
    await lockUser(tx, userId);
    return work(tx, await readBook(tx, userId));
  });

function findIn(book, id) {
  const address = book.find((entry) => entry.id === id);
  if (!address) throw notFound('address');
  return address;
}

const write = (tx, id, changes) =>
  tx.db.updateTable('addresses').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

const successorOf = (book, address) => book.find((entry) => entry !== address);

export function addAddress(store, userId, fields, idempotencyKey = null) {
  const requestHash = requestDigest(fields);
  return withBook(store, userId, async (tx, book) => {
    const earlier = idempotencyKey && book.find((entry) => entry.idempotencyKey === idempotencyKey);
    if (earlier) {
      if (earlier.requestHash === requestHash) return showAddress(earlier);
      throw refused('key_reused', `That key already saved the address “${earlier.label}”. Use a new one.`);
    }
    if (book.length >= LIMITS.addresses) {
      throw refused(
        'too_many_addresses',
        `You can save ${LIMITS.addresses} addresses. Delete one to add another.`,
      );
    }
    const isDefault = book.length === 0 || fields.isDefault === true;
    if (isDefault && book.length > 0) await write(tx, book[0].id, { isDefault: 0 });
    const row = await tx.db
      .insertInto('addresses')
      .values({ ...fields, userId, isDefault: Number(isDefault), idempotencyKey, requestHash })
      .returningAll()
      .executeTakeFirstOrThrow();
    return showAddress(row);
  });
}

export const updateAddress = (store, userId, id, fields) =>
  withBook(store, userId, (tx, book) => edit(tx, book, findIn(book, id), fields));

async function edit(tx, book, address, { revision, isDefault, ...fields }) {
  // A lone address stays the default whatever is asked.
  const asked = isDefault === undefined || book.length === 1 ? undefined : Number(isDefault);
  const changes = changesTo(address, { ...fields, isDefault: asked });
  if (isEmptyObject(changes)) return showAddress(address);
  if (isStale(address, revision)) throw stale('address', showAddress(address));

  // The book lists the default first, so the successor is the one to take it from or hand it to.
  if ('isDefault' in changes)
    await write(tx, successorOf(book, address).id, { isDefault: address.isDefault });
  return showAddress(await write(tx, address.id, { ...changes, revision: address.revision + 1 }));
}

export const deleteAddress = (store, userId, id) =>
  withBook(store, userId, async (tx, book) => {
    const address = findIn(book, id);
    await tx.db.deleteFrom('addresses').where('id', '=', id).execute();
    const successor = successorOf(book, address);
    if (address.isDefault && successor) await write(tx, successor.id, { isDefault: 1 });
  });
