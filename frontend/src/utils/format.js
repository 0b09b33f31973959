import { Linking } from 'react-native';

/** The first letters of the first and last words. Spread, so that no character is cut in half. */
export function initialsOf(name) {
  const letters = name.split(/\s+/).map(([first]) => first);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

/** "size", "size and colour", "size, colour and fit" */
export const listed = (words) => [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

/** A tablet without a dialler refuses; the number is on the button to read. */
export const dial = (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => {});
