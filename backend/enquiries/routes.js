import * as z from 'zod';
import { ENQUIRY_TOPICS, enquirySchema } from '#rules/schemas/order';
import { optionalKeyHeader, time } from '../core/http/fields.js';
import { createEnquiry } from './enquiries.js';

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
  const enquiries = app.limit('enquiries', { max: 10, minutes: 60 });

  app.post('/enquiries', {
    schema: {
      summary: 'Send the supplier a message',
      headers: optionalKeyHeader,
      body: enquirySchema,
      response: { 201: enquiryReply },
    },
    async handler({ session, body, headers }, reply) {
      await enquiries(session.userId);
      reply.code(201);
      return createEnquiry(store, session.userId, body, headers['idempotency-key']);
    },
  });
}
