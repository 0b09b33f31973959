import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { get, useForm, useWatch } from 'react-hook-form';
import { forgetAttempt } from '../services/attempts';
import { dropDraft, keepDraft, readDraft } from '../services/drafts';
import { changedKeys, pathsOf, pick } from '../utils/objects';
import { useAction } from './useAction';

/**
 * A form whose typing is kept under `name` until it is sent or discarded, through a 401 or a restart.
 *
 * `saved` is `{ values, revision? }` as the server has it, with the values in screen order. `base` is the version that the buyer began
 * editing, which stays put while there are edits so that the server can tell when another phone got in first.
 * `schema` is a zod schema, or a function from values to one.
 */
export function useDraftForm({ name, schema, saved, onSubmit }) {
  const [draft] = useState(() => (name ? readDraft(name) : undefined));
  const [base, setBase] = useState(draft && saved.revision !== undefined ? draft.base : saved);
  const [finished, setFinished] = useState(false);
  const [inputs] = useState(() => new Map());
  const form = useForm({
    defaultValues: {
      ...base.values,
      ...(draft && pick(draft.values, changedKeys(draft.base.values, draft.values))),
    },
    resolver: (values, ...rest) =>
      zodResolver(typeof schema === 'function' ? schema(values) : schema)(values, ...rest),
    shouldFocusError: false,
  });
  const values = useWatch({ control: form.control });
  const dirty = changedKeys(base.values, values).length > 0 && !finished;

  useEffect(() => {
    if (!name) return;
    if (dirty) keepDraft(name, { base, values });
    else dropDraft(name);
  }, [name, dirty, base, values]);

  /** Moves on to a newer saved version. Fields that the buyer has edited keep their typing. */
  function rebase(newer) {
    const typed = form.getValues();
    form.reset({ ...newer.values, ...pick(typed, changedKeys(base.values, typed)) });
    setBase(newer);
  }

  const fieldNames = () => pathsOf(saved.values).filter((path) => inputs.has(path));
  const focusFirst = (hasError) => inputs.get(fieldNames().find(hasError))?.focus();

  function finish() {
    setFinished(true);
    dropDraft(name);
    forgetAttempt(name);
  }

  async function send(parsed) {
    try {
      await onSubmit(parsed, {
        base,
        edited: changedKeys(base.values, form.getValues()),
        rebase,
        finish,
        setValue: form.setValue,
      });
    } catch (error) {
      const shown = fieldNames().filter((field) => error.fields?.[field]);
      if (shown.length === 0) throw error;
      shown.forEach((field) => form.setError(field, { message: error.fields[field] }));
      focusFirst((field) => shown.includes(field));
    }
  }
  const action = useAction(() =>
    form.handleSubmit(send, (errors) => focusFirst((field) => get(errors, field)))(),
  );

  return {
    ...pick(form, ['control', 'setValue']),
    ...pick(action, ['busy', 'error']),
    submit: action.run,
    values,
    base,
    dirty,
    restored: dirty && Boolean(draft),
    finished,
    finish,
    rebase,
    focus: (field) => inputs.get(field)?.focus(),
    inputs,
  };
}
