import * as z from 'zod';
import { MOST_FOLLOWED } from '#rules/orderNews';
import { id, text } from '#rules/schemas/fields';
import { cents, listOf, optionalParam, pageParam, paging, searchText, time } from '../core/http/fields.js';
import { listChanges } from './changes.js';
import { expireUnpaidOrders } from './expiry.js';
import { listJobs } from './jobs.js';
import { listOrders } from './listing.js';
import { orderReply, status } from './replies.js';
import { listUnsettled } from './unsettled.js';
import { listUsual, MOST_USUAL } from './usual.js';

const date = optionalParam(z.iso.date('Write the date like 2027-02-01'));
const dates = {
  from: date.describe('The first NZ date on which an order was placed.'),
  to: date.describe('The last, which is included.'),
};

const KNOWN_HELP = `List up to ${MOST_FOLLOWED} orders as id.revision, with commas between them`;
const known = z
  .string(KNOWN_HELP)
  .transform((list) => list.split(','))
  .pipe(z.array(z.string().regex(/^\d{1,9}\.\d{1,9}$/, KNOWN_HELP)).max(MOST_FOLLOWED, KNOWN_HELP))
  .transform((pairs) => new Map(pairs.map((pair) => pair.split('.').map(Number))));

const reference = z.string().nullable();

const usualReply = z.object({
  variantId: id,
  qty: z.int().describe('The quantity last ordered.'),
  orders: z.int().describe('How many orders it has been on, leaving out cancelled and unpaid ones.'),
});

/** The ways in which a buyer reads several orders at once. */
export default async function orderListRoutes(app, { store }) {
  app.addHook('preHandler', () => expireUnpaidOrders(store));

  app.get('/orders', {
    schema: {
      summary: "A page of the user's orders, newest first",
      querystring: z.object({
        status: optionalParam(status),
        q: searchText.describe("Part of a number or reference, or of an item's SKU or name."),
        job: text()
          .optional()
          .describe('The orders that `GET /orders/jobs` adds up for a reference. Blank for none.'),
        ...dates,
        page: pageParam,
      }),
      response: { 200: listOf(orderReply, paging) },
    },
    handler: ({ session, query }) => listOrders(store, session.userId, query),
  });

  app.get('/orders/changes', {
    schema: {
      summary: 'The known orders that have changed, and open orders that are not known',
      querystring: z.object({
        known: optionalParam(known).describe('Ids and revisions, as in `12.3,15.1`.'),
      }),
      response: { 200: listOf(orderReply) },
    },
    handler: ({ session, query }) => listChanges(store, session.userId, query.known),
  });

  app.get('/orders/jobs', {
    schema: {
      summary: "Totals for each of the user's references, without cancelled or unpaid card orders",
      querystring: z.object(dates),
      response: { 200: listOf(z.object({ reference, orders: z.int(), totalCents: cents })) },
    },
    handler: ({ session, query }) => listJobs(store, session.userId, query),
  });

  app.get('/orders/usual', {
    schema: {
      summary: `The ${MOST_USUAL} variants still on sale that the user orders most often`,
      response: { 200: listOf(usualReply) },
    },
    handler: async ({ session }) => ({ items: await listUsual(store, session.userId) }),
  });

  app.get('/orders/unsettled', {
    schema: {
      summary: "A page of the orders that the user's trading account owes for, colleagues' included",
      querystring: z.object({ page: pageParam }),
      response: {
        200: listOf(
          z.object({
            number: z.string(),
            createdAt: time,
            orderedBy: z.string().nullable().describe('Null once that buyer has deleted their account.'),
            reference,
            totalCents: cents,
          }),
          {
            ...paging,
            otherBalanceCents: cents.describe('What is owed for anything not ordered in the app.'),
          },
        ),
      },
    },
    handler: ({ session, query }) => listUnsettled(store, session.userId, query.page),
  });
}
