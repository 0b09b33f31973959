// Everything that the app keeps on the device, with its shape. The version is in each key: a release that
// changes a shape reads the old key and writes the new one. Only cache entries may be thrown away.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { partition } from 'es-toolkit/array/partition';
import * as z from 'zod';
import { createStore } from 'zustand';
import { EMPTY_CART } from '#rules/cart';

const RECORD_PREFIX = 'v1/';
const ANY_CACHE = 'cache/';
const CACHE_PREFIX = `${ANY_CACHE}v2/`;

const cart = z.looseObject({
  lines: z.array(z.looseObject({ variantId: z.string(), qty: z.int().min(1) })),
  deliveryType: z.enum(['pickup', 'courier']),
  centreId: z.string().nullable(),
  addressId: z.string().nullable(),
});
const byName = (shape) => z.record(z.string(), z.looseObject(shape));

/** An enquiry begun from an order may be stored as the general one, whose form has no order number to start from. */
function keepingOrderNumber(forms) {
  if (forms.enquiry) forms.enquiry.base.values.orderNumber = '';
  return forms;
}

const RECORDS = {
  session: z.object({ ownerId: z.string().nullable().default(null), signedIn: z.boolean().default(false) }),
  cart: z.object({
    cart: cart.default(EMPTY_CART),
    details: byName({ name: z.string(), options: z.looseObject({}), priceCents: z.int() }).default({}),
    mirrored: cart.nullable().default(null),
    unconfirmed: cart.nullable().default(null),
    leftOut: z.array(z.string()).default([]),
    edits: z.record(z.string(), z.enum(['add', 'set'])).default({}),
    writerId: z.string().optional(),
    guestQty: z.record(z.string(), z.int()).nullable().default(null),
    lastOrderKey: z.string().nullable().default(null),
    checkoutFor: z.array(z.string()).nullable().default(null),
    part: z
      .looseObject({ caps: z.record(z.string(), z.int()) })
      .nullable()
      .default(null),
    restOf: z.string().nullable().default(null),
    returning: z.string().nullable().default(null),
    news: z
      .looseObject({ changes: z.array(z.looseObject({ variantId: z.string(), from: z.int(), to: z.int() })) })
      .default({ changes: [] }),
  }),
  drafts: z.object({
    forms: byName({ values: z.looseObject({}), base: z.looseObject({ values: z.looseObject({}) }) })
      .transform(keepingOrderNumber)
      .default({}),
  }),
  attempts: z.object({ unanswered: byName({ key: z.string(), body: z.looseObject({}) }).default({}) }),
  viewed: z.object({ productIds: z.array(z.string()).default([]) }),
  followed: z.object({ seen: byName({ steps: z.int(), cuts: z.int() }).default({}) }),
  searches: z.object({ recent: z.array(z.string()).default([]) }),
};

/** What is stored under a key, or undefined if it is missing, unreadable or not of its shape. */
async function read(key, shape) {
  try {
    return shape.parse(JSON.parse(await AsyncStorage.getItem(key)));
  } catch {
    return undefined;
  }
}

const cacheKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ANY_CACHE));

/** On a full device the cache makes way, so that it never costs the cart. */
async function writeRecord(key, text) {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await AsyncStorage.multiRemove(await cacheKeys());
    await AsyncStorage.setItem(key, text);
  }
}

/**
 * A store that saves each change. `save()` rejects if the device will not take it; `toDisk` may leave
 * things out of the saved copy.
 */
export function deviceStore(name, toDisk = (state) => state) {
  const key = RECORD_PREFIX + name;
  const blank = () => RECORDS[name].parse({});
  const store = createStore(blank);
  let loading = false;
  const save = () => writeRecord(key, JSON.stringify(toDisk(store.getState())));
  // The state stays in memory if a write fails, and the next change writes all of it again.
  store.subscribe(() => loading || save().catch(() => {}));
  return Object.assign(store, {
    save,
    reset: () => store.setState(blank(), true),
    async load() {
      const state = (await read(key, RECORDS[name])) ?? blank();
      loading = true;
      store.setState(state, true);
      loading = false;
    },
  });
}

/** The cache's entries, as `[name, text]` pairs. A cache that cannot be read or written is only a miss. */
export const cacheShelf = {
  async readAll() {
    try {
      const [current, outdated] = partition(await cacheKeys(), (key) => key.startsWith(CACHE_PREFIX));
      if (outdated.length > 0) await AsyncStorage.multiRemove(outdated);
      const pairs = await AsyncStorage.multiGet(current);
      return pairs.map(([key, text]) => [key.slice(CACHE_PREFIX.length), text]);
    } catch {
      return [];
    }
  },
  write: (name, text) => AsyncStorage.setItem(CACHE_PREFIX + name, text).catch(() => {}),
  remove: (name) => AsyncStorage.removeItem(CACHE_PREFIX + name).catch(() => {}),
};
