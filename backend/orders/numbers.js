// The orders table makes each number from its id.
import { parseId } from '../core/ids.js';

const OFFSET = 1_000_000;

export const orderNumberOf = (id) => `W${OFFSET + id}`;

/** The id that a whole order number stands for, whatever its case or spaces, or null. */
export function orderIdOf(typed) {
  const digits = /^W(\d{7})$/i.exec(typed.replace(/\s/g, ''))?.[1];
  return parseId(digits - OFFSET);
}
