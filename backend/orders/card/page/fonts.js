import { readFile } from 'node:fs/promises';
import { notFound } from '../../../core/errors.js';
import { PUBLIC } from '../../../core/http/fields.js';

const SUBSETS = ['latin', 'latin-ext'];
const fileOf = (subset) =>
  new URL(
    import.meta.resolve(`@fontsource-variable/montserrat/files/montserrat-${subset}-wght-normal.woff2`),
  );

/** The page's typeface. The back office serves it too, but buyers may be kept from those addresses. */
export function addFonts(app) {
  app.get('/fonts/:subset', { config: PUBLIC }, async ({ params: { subset } }, reply) => {
    if (!SUBSETS.includes(subset)) throw notFound('font');
    reply.type('font/woff2').header('cache-control', 'public, max-age=604800');
    return readFile(fileOf(subset));
  });
}
