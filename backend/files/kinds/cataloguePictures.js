import { Refusal } from '../../core/errors.js';
import { pictureIdOf, preparePicture, savePicture, storePicture } from '../../media/pictures.js';
import { BadValue, quoted } from '../../values/index.js';

const PICTURES_AT_ONCE = 4;
// Resizing is the slow part, so what the check made is kept for writing, up to this much.
const MOST_KEPT_BYTES = 200 * 1024 * 1024;

/** The pictures that a catalogue file names. Each is checked in full before anything is written. */
export class CataloguePictures {
  #ids = new Map();
  #unsaved = new Map();
  #keptBytes = 0;

  constructor({ store, report, readPicture }) {
    Object.assign(this, { store, report, readPicture });
  }

  /** `firstRows` maps each file name to the first row that has it. */
  async check(firstRows, progress) {
    const stored = new Set(
      (await this.store.db.selectFrom('pictures').select('id').execute()).map(({ id }) => id),
    );
    const entries = [...firstRows];
    for (let from = 0; from < entries.length; from += PICTURES_AT_ONCE) {
      const batch = entries.slice(from, from + PICTURES_AT_ONCE);
      await Promise.all(batch.map(([name, row]) => this.#checkOne(name, row, stored)));
      await progress(from / entries.length);
    }
  }

  async #checkOne(name, row, stored) {
    try {
      const bytes = await this.readPicture(name);
      const id = pictureIdOf(bytes);
      this.#ids.set(name, id);
      if (stored.has(id)) return;
      const picture = await preparePicture(bytes);
      this.#keptBytes += picture.list.length + picture.detail.length;
      this.#unsaved.set(id, this.#keptBytes < MOST_KEPT_BYTES ? { picture } : { name });
    } catch (error) {
      if (!(error instanceof BadValue || error instanceof Refusal)) throw error;
      this.report.problem(row, 'images', `${quoted(name)}: ${error.message}`);
    }
  }

  idsOf = (names) => [...new Set(names.map((name) => this.#ids.get(name)))];

  async save(ids) {
    for (const id of ids) {
      const { picture, name } = this.#unsaved.get(id) ?? {};
      if (picture) await storePicture(this.store, picture);
      else if (name) await savePicture(this.store, await this.readPicture(name));
      this.#unsaved.delete(id);
    }
  }
}
