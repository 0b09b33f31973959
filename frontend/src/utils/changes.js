/**
 * For plain data whose keys were written in the same order. Unlike a deep comparison, it finds a value the same
 * as its copy from the device's storage, which has lost any undefined fields.
 */
export const sameData = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The keys of `after` whose values differ in `before`. */
export const changedKeys = (before, after) =>
  Object.keys(after).filter((key) => !sameData(before[key], after[key]));
