// Tells a place that we do not sell from, such as "In Transit", from one of ours that is misnamed.
import { fold } from '#rules/text';
import { WAREHOUSE } from '../../stock/locations.js';
import { quoted } from '../../values/index.js';
import { nameKey } from '../sheets/header.js';

// A shorter name turns up by chance inside other words, and one slip from other codes.
const DISTINCT_LETTERS = 4;

/** Whether one letter added, dropped, changed or swapped with the next turns `a` into `b`. */
function isOneSlip(a, b) {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const restMatches = (fromA, fromB) => a.slice(at + fromA) === b.slice(at + fromB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return restMatches(1, 0) || restMatches(0, 1) || restMatches(1, 1) || (swapped && restMatches(2, 2));
}

/** The location that `text` seems to mean, though it is not its code or name. */
export function likelyLocation(text, locations) {
  const key = nameKey(text);
  const words = fold(text).split(/[^\p{L}\p{N}]+/u);
  const resembles = (name) =>
    name.length < DISTINCT_LETTERS ? words.includes(name) : key.includes(name) || isOneSlip(key, name);
  const longestFirst = locations.toSorted((a, b) => b.name.length - a.name.length);
  const centresFirst = longestFirst.toSorted((a, b) => (a.id === WAREHOUSE) - (b.id === WAREHOUSE));
  return centresFirst.find(({ name, code }) => resembles(nameKey(name)) || words.includes(nameKey(code)));
}

export const suggestLocation = (text, { name, code }) =>
  `${quoted(text)} is not a location's code or name. If it means ${name}, write ${quoted(name)} or ${quoted(code)}.`;
