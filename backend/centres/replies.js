import * as z from 'zod';
import { id } from '#rules/schemas/fields';
import { listOf, time } from '../core/http/fields.js';

const stock = z.record(z.string(), z.int()).describe('What is available, by variant id.');
const dayHours = z.string().describe('"07:30-17:00" or "closed".');

export const centreDetailsReply = z.object({
  id,
  code: z.string(),
  name: z.string(),
  address: z.string(),
  phone: z.string(),
});

const centreReply = centreDetailsReply.extend({
  region: z.string(),
  island: z.enum(['North', 'South']),
  lat: z.number(),
  lng: z.number(),
  hours: z.string(),
  weekdays: dayHours,
  saturday: dayHours,
  sunday: dayHours,
  openPeriods: z
    .array(z.object({ opensAt: time, closesAt: time }))
    .describe('14 days from the start of today in NZ.'),
  stock,
});

const closedForGood = z
  .array(centreDetailsReply.pick({ id: true, name: true }))
  .describe('Centres left out of `items`, which a saved cart may still name. They take no orders.');

export const centreListReply = listOf(centreReply, { warehouse: stock, asOf: time, closedForGood });
