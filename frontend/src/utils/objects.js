export const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

export const omit = (object, ...keys) =>
  pick(
    object,
    Object.keys(object).filter((key) => !keys.includes(key)),
  );

/** For plain data whose keys were written in the same order. */
export const sameData = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The keys of `after` whose values differ in `before`. */
export const changedKeys = (before, after) =>
  Object.keys(after).filter((key) => !sameData(before[key], after[key]));

/** Every leaf's dotted path, in order: `{ a: { b: 1 }, c: 2 }` gives `['a.b', 'c']`. */
export const pathsOf = (object) =>
  Object.entries(object).flatMap(([key, value]) =>
    value && typeof value === 'object' ? pathsOf(value).map((path) => `${key}.${path}`) : key,
  );
