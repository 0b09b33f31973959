import multipart from '@fastify/multipart';
import { Refusal } from '../core/errors.js';

const MOST_FILES = 1000;

/**
 * Lets a route with `config.upload = { bytes, tooLarge }` take files. They arrive in `request.uploads`
 * as `{ field, name, bytes }`, and the other fields in `request.body` as for any form.
 */
export async function acceptUploads(app) {
  await app.register(multipart);
  app.decorateRequest('uploads', null);

  app.addHook('preValidation', async (request) => {
    request.uploads = [];
    request.body ??= {};
    const { upload } = request.routeOptions.config;
    if (!upload || !request.isMultipart()) return;
    const tooLarge = new Refusal(413, 'too_large', upload.tooLarge);
    if (Number(request.headers['content-length']) > upload.bytes) throw tooLarge;

    let total = 0;
    const limits = {
      fileSize: upload.bytes,
      files: MOST_FILES,
      fields: 50,
      parts: MOST_FILES + 50,
      fieldSize: 4096,
    };
    try {
      for await (const part of request.parts({ limits })) {
        if (part.type === 'field') {
          if (typeof part.value === 'string') request.body[part.fieldname] = part.value;
          continue;
        }
        const bytes = await part.toBuffer();
        if ((total += bytes.length) > upload.bytes) throw tooLarge;
        // A file input left empty is still sent, with no name.
        const name = (part.filename ?? '')
          .replace(/\p{Cc}/gu, '')
          .slice(-255)
          .toWellFormed()
          .normalize('NFC');
        if (name) request.uploads.push({ field: part.fieldname, name, bytes });
      }
    } catch (error) {
      if (error === tooLarge || error.statusCode === 413) throw tooLarge;
      throw new Refusal(400, 'bad_upload', 'The upload did not arrive whole. Go back and try again.');
    }
  });
}
