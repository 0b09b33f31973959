// A mobile, landline or freephone number, typed without its 0 or after a 64 that has no plus.
const WITHOUT_ZERO = /^(?:640?)?(2\d{7,9}|[34679]\d{7}|800\d{6,7}|508\d{6})$/;

/** A NZ phone number as 8 to 11 digits, or null when it is not one. */
export function normalisePhone(typed) {
  const digits = typed
    // Numbers pasted from a contact card carry invisible direction marks and typographic dashes.
    .replace(/[\s.()\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g, '')
    .replace(/^(\+|00)640?/, '0')
    .replace(WITHOUT_ZERO, '0$1');
  return /^\d{8,11}$/.test(digits) ? digits : null;
}

/** Grouped as people read it: "021 123 4567", "09 379 1234", "0800 123 456". */
export function formatPhone(phone) {
  const digits = normalisePhone(phone ?? '');
  if (!digits) return phone ?? '';
  const [prefix] = digits.match(/^(0800|0508|0900|02\d|0\d|)/);
  const rest = digits.slice(prefix.length);
  const split = rest.length - (rest.length > 6 ? 4 : 3);
  return [prefix, rest.slice(0, split), rest.slice(split)].filter(Boolean).join(' ');
}
