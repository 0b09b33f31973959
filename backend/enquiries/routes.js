import * as z from 'zod';
import { ENQUIRY_TOPICS, enquirySchema } from '#rules/schemas/order';
import { optionalKeyHeader, time } from '../core/http/fields.js';
import { createEnquiry } from './enquiries.js';
import { withinEnquiryLimit } from './limit.js';

const enquiryReply = z.object({
  id: z.string(),
  userId: z.string(),
  topic: z.enum(ENQUIRY_TOPICS),
  orderNumber: z.string().nullable(),
  message: z.string(),
  status: z.enum(['open', 'closed']),
  createdAt: time,
});

export default async function enquiryRoutes(app, { store }) {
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
