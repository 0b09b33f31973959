import * as z from 'zod';
import { TRADING_STATUSES } from '#rules/credit';
import { cents, time } from '../core/http/fields.js';

export const deliveryAddressReply = z.object({
  line1: z.string(),
  line2: z.string().nullable(),
  suburb: z.string(),
  city: z.string(),
  postcode: z.string(),
});

export const addressReply = deliveryAddressReply.extend({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  isDefault: z.boolean(),
  revision: z.int(),
});

const verifiedOnly = cents.nullable().describe('Null unless the user is verified. Includes GST.');

export const userReply = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string(),
  company: z.string().nullable(),
  tradingAccountNo: z.string().nullable(),
  tradingStatus: z.enum(TRADING_STATUSES),
  creditLimit: verifiedOnly,
  owingCents: verifiedOnly,
  availableCreditCents: verifiedOnly,
  hasOpenOrders: z.boolean().describe('Whether `GET /orders/changes` has anything to follow.'),
  createdAt: time,
  revision: z.int(),
  addresses: z.array(addressReply).describe('The default comes first.'),
});

export const sessionReply = z.object({ token: z.string(), user: userReply });
