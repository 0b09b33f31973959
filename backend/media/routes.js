import { notFound } from '../core/errors.js';
import { PUBLIC } from '../core/http/fields.js';
import { DATA_HEADERS } from '../core/http/headers.js';
import { readPicture } from './pictures.js';

const FILE_NAME = /^([0-9a-f]{32})-(list|detail)\.webp$/;
const HEADERS = {
  ...DATA_HEADERS,
  'content-type': 'image/webp',
  'cache-control': 'public, max-age=31536000, immutable',
};

export default async function mediaRoutes(app, { store }) {
  app.get('/:file', { config: PUBLIC, compress: false }, async ({ params }, reply) => {
    const [, id, size] = params.file.match(FILE_NAME) ?? [];
    const bytes = id && (await readPicture(store, id, size));
    if (!bytes) throw notFound('picture');
    return reply.headers(HEADERS).send(bytes);
  });
}
