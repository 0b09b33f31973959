// Unknown keys are dropped, so no request from a buyer can carry a status or a limit.
import * as z from 'zod';
import { accountKey } from '../credit.js';
import { LIMITS } from '../limits.js';
import {
  currentPassword,
  email,
  newPassword,
  optionalText,
  personName,
  phone,
  requiredText,
  revision,
} from './fields.js';

export const tradingAccountNo = optionalText({ max: LIMITS.accountNo }).refine(
  (number) => !number || /^[A-Z0-9][A-Z0-9./]*$/.test(accountKey(number)),
  'Enter the letters and digits of the number, as printed on your invoice',
);

const profile = { name: personName, phone, company: optionalText() };

export const registerSchema = z.object({ ...profile, email, password: newPassword, tradingAccountNo });
export const loginSchema = z.object({ email, password: currentPassword });

export const resetSchema = z.object({
  email,
  code: requiredText('Enter the code we read out to you')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'Enter all 8 digits of the code'),
  newPassword,
});

export const profileSchema = z.object(profile);
export const tradingAccountSchema = z.object({ tradingAccountNo });
export const updateMeSchema = z.object({ ...profile, tradingAccountNo, revision }).partial();
export const changePasswordSchema = z.object({ currentPassword, newPassword });
export const changeEmailSchema = z.object({ email, password: currentPassword });
export const deleteAccountSchema = z.object({ password: currentPassword });

/** Where a courier goes. */
export const deliveryAddressSchema = z.object(
  {
    line1: requiredText('Enter the street address'),
    line2: optionalText(),
    suburb: requiredText('Enter the suburb or RD number, or repeat the town'),
    city: requiredText('Enter the town or city'),
    postcode: requiredText('Enter the 4-digit postcode').regex(
      /^\d{4}$/,
      'Enter a 4-digit postcode, like 0626',
    ),
  },
  'Enter a delivery address',
);

export const addressSchema = z.object({
  label: requiredText('Name this address, like Yard or the site’s name'),
  ...deliveryAddressSchema.shape,
  isDefault: z.boolean('Choose yes or no').optional(),
});

export const updateAddressSchema = addressSchema.extend({ revision }).partial();
