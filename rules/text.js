/** Lower case without macrons or other accents, for matching and sorting: "Taupō" becomes "taupo". */
export const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Folded, with spaces and punctuation dropped too: "Hawke’s Bay" becomes "hawkesbay". */
export const squash = (text) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Alphabetical order that is the same on every phone, whatever its Intl data. */
export function compareText(a, b) {
  const [left, right] = [fold(a), fold(b)];
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export const groupThousands = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 item", "1,200 items". */
export const counted = (count, noun, plural = `${noun}s`) =>
  `${groupThousands(count)} ${count === 1 ? noun : plural}`;

/** At most `most` characters, ending in an ellipsis if any were cut. Spread, so that none is cut in half. */
export function shortened(text, most) {
  const characters = [...text];
  if (characters.length <= most) return text;
  const kept = characters.slice(0, most - 1).join('');
  return `${kept.trimEnd()}…`;
}
