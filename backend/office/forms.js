import { isDeepStrictEqual } from 'node:util';
import { conflict, invalid, notFound, Refusal } from '../core/errors.js';
import { parseId } from '../core/ids.js';
import { asCell } from '../files/records.js';
import { BadValue, quoted } from '../values/index.js';

const tidy = (text) => text?.replace(/\r\n?/g, '\n').trim();

/** What the page showed as `name` when it was drawn. A form sends it back as `was.NAME`. */
const shownAs = (body, name) => tidy(body[`was.${name}`]);

export const isUntouched = (body, name) =>
  body[name] === undefined || tidy(body[name]) === shownAs(body, name);

const pageOutOfDate = (fields) =>
  conflict(
    'page_out_of_date',
    'Nothing was saved, because this changed after you opened the page. Check it, then try again.',
    { fields },
  );

/** Refuses an action that was offered for another state than `current`. See `was` in parts/action.eta. */
export function requireAsShown(body, current) {
  for (const [name, value] of Object.entries(current)) {
    const shown = shownAs(body, name);
    if (shown !== undefined && shown !== String(value ?? '')) throw pageOutOfDate();
  }
}

/** `{ value }`, or `{ fault }` if the reader refuses the text. */
function tryReading(read, text) {
  try {
    return { value: read(text) };
  } catch (error) {
    if (!(error instanceof BadValue)) throw error;
    return { fault: error.message };
  }
}

/**
 * Reads a form through the same column readers as a file. Of an edit form, only what was changed is read,
 * and it is refused if somebody else has changed the same field, so saving never undoes their work.
 */
export class Form {
  errors = {};
  #outOfDate = false;

  constructor(body) {
    this.body = body;
  }

  typed = (name) => tidy(this.body[name]) ?? '';

  /**
   * `blanks` has the value of each column that may be left empty. With `isNew`, the rest must be there.
   * `stored` is the record being edited, as `saveEdit` has locked it.
   */
  read(columns, { blanks = {}, prefix = '', isNew = false, stored } = {}) {
    const fields = {};
    for (const [column, definition] of Object.entries(columns)) {
      const { read, field = column } = definition;
      const name = prefix + column;
      if (!isNew && isUntouched(this.body, name)) continue;
      const blank = column in blanks ? { value: blanks[column] } : { fault: 'Fill this in.' };
      const { value, fault } = this.typed(name) === '' ? blank : tryReading(read, this.typed(name));
      if (fault) this.errors[name] = fault;
      else fields[field] = value;
      if (!fault && stored && !isDeepStrictEqual(value, stored[field])) {
        this.#checkAsShown(name, definition, stored[field]);
      }
    }
    return fields;
  }

  #checkAsShown(name, { read, show = asCell }, current) {
    const [shown, now] = [shownAs(this.body, name), String(current == null ? '' : show(current))];
    // A page may write a value in its own way, such as a list with an item to a line.
    if (shown === undefined || shown === tidy(now)) return;
    if (shown !== '' && isDeepStrictEqual(tryReading(read, shown), { value: current })) return;
    this.errors[name] = `This has since been changed to ${quoted(now)}. Save again to replace that.`;
    this.body[`was.${name}`] = now;
    this.#outOfDate = true;
  }

  refuseIfFaulty() {
    if (this.#outOfDate) throw pageOutOfDate(this.errors);
    if (Object.keys(this.errors).length > 0) throw invalid(this.errors);
  }
}

export function readForm(body, columns, options) {
  const form = new Form(body);
  const fields = form.read(columns, options);
  form.refuseIfFaulty();
  return fields;
}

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

/** What was typed into a form, so that the fields left alone are drawn as they are now. */
const editsIn = (body) =>
  Object.fromEntries(Object.entries(body).filter(([name]) => !isUntouched(body, name.replace(/^was\./, ''))));

/** A form's handler. If `work` is refused, `show` draws the page again with the reason and what was typed. */
export const formHandler = (show, work) => async (request, reply) => {
  try {
    return await work(request, reply);
  } catch (error) {
    if (!(error instanceof Refusal) || [403, 404].includes(error.status)) throw error;
    const errors = error.details.fields;
    const refusal =
      errors && error.code === 'invalid' ? 'Nothing was saved. Correct the marked fields.' : error.message;
    reply.locals = { typed: editsIn(request.body), errors, refusal };
    return show(request, reply.code(error.status));
  }
};

export function choiceOfId(text) {
  const id = parseId(text);
  if (id === null) throw new BadValue('Choose one from the list.');
  return id;
}
