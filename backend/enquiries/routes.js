import * as z from 'zod';
import { ENQUIRY_TOPICS, enquirySchema } from '#rules/schemas/order';
import { listOf, optionalKeyHeader, pageParam, paging, time } from '../core/http/fields.js';
import { createEnquiry, listEnquiries } from './enquiries.js';
import { withinEnquiryLimit } from './limit.js';

const enquiryReply = z.object({
  id: z.string(),
  userId: z.string(),
  topic: z.enum(ENQUIRY_TOPICS),
  orderNumber: z.string().nullable(),
  message: z.string(),
  status: z.enum(['open', 'closed']),
  createdAt: time,
  replies: z.array(z.object({ id: z.string(), message: z.string(), createdAt: time })),
});

export default async function enquiryRoutes(app, { store }) {
  app.get('/enquiries', {
    schema: {
      summary: "The buyer's messages, newest first, with the supplier's replies",
      querystring: z.object({ page: pageParam }),
      response: { 200: listOf(enquiryReply, paging) },
    },
    handler: ({ session, query }) => listEnquiries(store, session.userId, query),
  });

  app.post('/enquiries', {
    schema: {
      summary: 'Send the supplier a message',
      headers: optionalKeyHeader,
      body: enquirySchema,
      response: { 201: enquiryReply },
    },
    handler({ session: { userId }, body, headers }, reply) {
      reply.code(201);
      return withinEnquiryLimit(store, userId, (tx) =>
        createEnquiry(tx, userId, body, headers['idempotency-key']),
      );
    },
  });
}
