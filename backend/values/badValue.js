/** A value that cannot be read. The message says how to fix it. */
export class BadValue extends Error {}

export const quoted = (cell) => {
  const text = cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
};
