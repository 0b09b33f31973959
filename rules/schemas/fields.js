// Fields that several forms share. Every message is shown to the buyer, so it says how to fix the field.
import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { normalisePhone } from '../phone.js';
import { groupThousands } from '../text.js';

export const atMost = (max) => `Use ${groupThousands(max)} characters or fewer`;

// Control characters and halves of surrogate pairs cannot be stored or shown as typed.
const PRINTABLE = { line: /^[^\p{Cc}\p{Cs}]*$/u, paragraphs: /^(?:[^\p{Cc}\p{Cs}]|[\t\r\n])*$/u };

/** Trimmed text that may be empty. */
export const text = ({ max = LIMITS.text, multiline = false, missing = 'Enter this as text' } = {}) =>
  z
    .string(missing)
    .trim()
    .max(max, { error: atMost(max), abort: true })
    .refine((value) => PRINTABLE[multiline ? 'paragraphs' : 'line'].test(value), {
      error: 'Remove the hidden characters, or type it again',
      abort: true,
    });

export const requiredText = (missing, options) =>
  text({ ...options, missing }).min(1, { error: missing, abort: true });

/** Absent leaves the field alone; "" and null both clear it, and come out as null. */
export const optionalText = (options) =>
  text(options)
    .nullable()
    .transform((value) => value || null)
    .optional();

export const id = z.string('Choose one').regex(/^[\w-]{1,64}$/, 'Choose one from the list');

export const revision = z
  .int('Send the revision as a whole number')
  .min(0)
  .max(2 ** 31 - 1);

export const personName = requiredText('Enter your name');

// Letters of any script, since .nz domains may have macrons.
const EMAIL =
  /^[\p{L}\p{M}\d_'+-]+(?:\.[\p{L}\p{M}\d_'+-]+)*@(?:[\p{L}\d][\p{L}\p{M}\d-]*\.)+\p{L}[\p{L}\p{M}]+$/u;

export const email = requiredText('Enter your email address', { max: LIMITS.email })
  .normalize('NFC')
  .refine((typed) => EMAIL.test(typed), 'Enter an email address like name@example.co.nz');

export const phone = requiredText('Enter your phone number')
  .refine(normalisePhone, 'Enter a NZ number of 8 to 11 digits, like 021 123 4567')
  .transform(normalisePhone);

export const newPassword = z
  .string('Choose a password')
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`)
  .max(LIMITS.passwordMax, atMost(LIMITS.passwordMax));

export const currentPassword = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(LIMITS.passwordMax, atMost(LIMITS.passwordMax));

/** A failed parse as `{ 'address.postcode': message }`, with the first message for each field. */
export function fieldErrors(error) {
  const entries = error.issues.map((issue) => [issue.path.join('.'), issue.message]);
  return Object.fromEntries(entries.filter(([path], at) => entries.findIndex(([p]) => p === path) === at));
}
