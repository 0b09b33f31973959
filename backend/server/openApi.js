import swagger from '@fastify/swagger';
import * as z from 'zod';
import { PUBLIC } from '../core/http/fields.js';

export const errorReply = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

function jsonSchema(schema, io) {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

function describeRoute({ schema: { response = {}, ...schema } = {}, url, route }) {
  if (!url.startsWith('/api/') || schema.hide) return { url, schema: { hide: true } };
  for (const part of ['body', 'querystring', 'params', 'headers']) {
    if (schema[part]) schema[part] = jsonSchema(schema[part], 'input');
  }
  const replies = Object.entries(response).map(([status, reply]) => [
    status,
    status === '204'
      ? { type: 'null', description: 'Done' }
      : { description: schema.summary, ...jsonSchema(reply, 'output') },
  ]);
  return {
    url,
    schema: {
      ...schema,
      security: route.config?.public ? [] : [{ token: [] }],
      response: {
        ...Object.fromEntries(replies),
        default: { description: 'A refusal or failure', ...jsonSchema(errorReply, 'output') },
      },
    },
  };
}

/** Describes the routes registered after it, from their zod schemas, at /api/openapi.json. */
export async function addOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Industrial Supplies API', version: '1' },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, async () => app.swagger());
}
