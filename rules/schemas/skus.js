import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { atMost } from './fields.js';

/** SKUs come out as typed, so that a reply can repeat them. */
export const skuListSchema = z.object({
  skus: z
    .array(z.string('Send each SKU as text').max(LIMITS.text, atMost(LIMITS.text)), 'Send the SKUs as a list')
    .max(LIMITS.lookupIds, `Ask for at most ${LIMITS.lookupIds} SKUs at a time`),
});
