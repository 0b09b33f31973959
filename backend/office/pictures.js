import { MOST_PICTURES } from '../catalogue/editing.js';
import { invalid, Refusal } from '../core/errors.js';
import { savePicture } from '../media/pictures.js';

export const PICTURE_UPLOAD = {
  config: {
    upload: {
      bytes: 64 * 1024 * 1024,
      tooLarge: 'A picture can be at most 10 MB, and one upload 64 MB. Go back and choose fewer.',
    },
  },
};

/** Resizes and stores the pictures uploaded in `field`, and returns their ids. */
export async function savePictures(store, request, field) {
  const files = request.uploads.filter((upload) => upload.field === field);
  if (files.length === 0) throw invalid({ [field]: 'Choose a picture.' });
  if (files.length > MOST_PICTURES) throw invalid({ [field]: `Choose at most ${MOST_PICTURES} pictures.` });
  const ids = [];
  for (const { name, bytes } of files) {
    const id = await savePicture(store, bytes).catch((error) => {
      throw error instanceof Refusal ? invalid({ [field]: `${name}: ${error.message}` }) : error;
    });
    ids.push(id);
  }
  return ids;
}
