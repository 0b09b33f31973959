const LARGEST_ID = 2 ** 31 - 1;

/** Ids are strings outside the server and integers inside it. Anything else names no record: null. */
export function parseId(value) {
  const text = String(value);
  return /^[1-9]\d{0,9}$/.test(text) && Number(text) <= LARGEST_ID ? Number(text) : null;
}

export const showId = (id) => (id === null || id === undefined ? null : String(id));

/** The distinct ids among these values that could name a record. */
export const parseIds = (values) => [...new Set(values.map(parseId))].filter((id) => id !== null);
