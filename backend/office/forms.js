import { invalid, notFound, Refusal } from '../core/errors.js';
import { parseId } from '../core/ids.js';
import { BadValue } from '../imports/cells.js';

const tidy = (text) => text?.replace(/\r\n?/g, '\n').trim();

/**
 * Reads a form through the same column readers as a file. An edit form also sends each value as it was
 * shown (`was.NAME`), and only what was changed is read, so saving never undoes somebody else's change.
 */
export class Form {
  errors = {};

  constructor(body) {
    this.body = body;
  }

  typed = (name) => tidy(this.body[name]) ?? '';

  /** `blanks` has the value of each column that may be left empty. With `isNew`, the rest must be there. */
  read(columns, { blanks = {}, prefix = '', isNew = false } = {}) {
    const fields = {};
    for (const [column, { read, field = column }] of Object.entries(columns)) {
      const name = prefix + column;
      const text = this.typed(name);
      if (!isNew && (this.body[name] === undefined || text === tidy(this.body[`was.${name}`]))) continue;
      try {
        if (text === '' && !(column in blanks)) throw new BadValue('Fill this in.');
        fields[field] = text === '' ? blanks[column] : read(text);
      } catch (error) {
        if (!(error instanceof BadValue)) throw error;
        this.errors[name] = error.message;
      }
    }
    return fields;
  }

  refuseIfFaulty() {
    if (Object.keys(this.errors).length > 0) throw invalid(this.errors);
  }
}

export function readForm(body, columns, options) {
  const form = new Form(body);
  const fields = form.read(columns, options);
  form.refuseIfFaulty();
  return fields;
}

export const isEmpty = (fields) => Object.keys(fields).length === 0;

export const NO_CHANGES = 'There was nothing to save.';

export function idOf(request, what) {
  const id = parseId(request.params.id);
  if (id === null) throw notFound(what);
  return id;
}

/** The row of `table` that the address names. */
export const rowOf = (store, request, table, what) =>
  store.db
    .selectFrom(table)
    .selectAll()
    .where('id', '=', idOf(request, what))
    .executeTakeFirstOrThrow(() => notFound(what));

/** A form's handler. If `work` is refused, `show` draws the page again with the reason and what was typed. */
export const formHandler = (show, work) => async (request, reply) => {
  try {
    return await work(request, reply);
  } catch (error) {
    if (!(error instanceof Refusal) || error.status === 404) throw error;
    const errors = error.details.fields;
    const refusal = errors ? 'Nothing was saved. Correct the marked fields.' : error.message;
    reply.locals = { typed: request.body, errors, refusal };
    return show(request, reply.code(error.status));
  }
};

export function choiceOfId(text) {
  const id = parseId(text);
  if (id === null) throw new BadValue('Choose one from the list.');
  return id;
}
