import { BadValue, quoted } from './badValue.js';
import { name } from './text.js';

/** Several values with "|" or a line break between them. */
export const listOf = (read, most) => (cell) => {
  const parts = typeof cell === 'string' ? cell.split(/[|\r\n]/).map((part) => part.trim()) : [cell];
  const values = parts.filter((part) => part !== '');
  if (values.length > most) throw new BadValue(`List at most ${most}.`);
  return [...new Set(values.map(read))];
};

/** "Size: L | Colour: Navy", as an object. */
export const pairs = (readValue, most) => (cell) => {
  const entries = listOf(
    (part) => /^([^:]*[^:\s])\s*:\s*(.+)$/.exec(part) ?? part,
    most,
  )(cell).map((part) => {
    if (!Array.isArray(part)) throw new BadValue(`${quoted(part)} needs a name and a value, like "Size: L".`);
    return [name(part[1]), readValue(part[2])];
  });
  const names = entries.map(([key]) => key.toLowerCase());
  const repeated = names.find((key, index) => names.indexOf(key) !== index);
  if (repeated) throw new BadValue(`${quoted(repeated)} is given twice.`);
  return Object.fromEntries(entries);
};

export const writeList = (values, between = ' | ') => values.join(between);

export const writePairs = (object, between) =>
  writeList(
    Object.entries(object).map(([key, value]) => `${key}: ${value}`),
    between,
  );
