import { zodResolver } from '@hookform/resolvers/zod';
import { flattenObject } from 'es-toolkit/object/flattenObject';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { useEffect, useState } from 'react';
import { get, useForm, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import { forgetDoubt, isInDoubt } from '../../services/account/outcomes';
import { attempts, forgetAttempt } from '../../services/device/attempts';
import { dropDraft, keepDraft, readDraft } from '../../services/device/drafts';
import { Unconfirmed } from '../../services/network/ApiError';
import { changedKeys } from '../../utils/changes';
import { useIsOpen } from '../ui/useIsOpen';
import { useAction } from './useAction';

/** A draft's edits over `values`. A group of fields may have gained one since the draft was stored. */
function withDraft(values, draft) {
  const edits = draft ? pick(draft.values, changedKeys(draft.base.values, draft.values)) : {};
  const whole = (edit, name) => (isPlainObject(edit) ? { ...values[name], ...edit } : edit);
  return { ...values, ...mapValues(edits, whole) };
}

/**
 * A form whose typing is kept under `name` until it is sent or discarded, through a 401 or a restart.
 *
 * `saved` is `{ values, revision? }` as the server has it, with the values in screen order. `base` is the version that the buyer began
 * editing, which stays put while there are edits so that the server can tell when another phone got in first.
 * `schema` is a zod schema, or a function from values to one.
 *
 * One that `locks` takes no change while it is sent. It is `inDoubt` while the outcome of a send is not known.
 */
export function useDraftForm({ name, schema, saved, onSubmit, locks = true }) {
  const isOpen = useIsOpen();
  const [draft] = useState(() => (name ? readDraft(name) : undefined));
  const [base, setBase] = useState(draft?.base.revision === undefined ? saved : draft.base);
  const [finished, setFinished] = useState(false);
  const [sending, setSending] = useState(null);
  const [fault, setFault] = useState(null);
  const [inputs] = useState(() => new Map());
  const form = useForm({
    defaultValues: withDraft(base.values, draft),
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

  const editedSince = (earlier) => changedKeys(earlier, form.getValues());

  /** Moves on to a newer saved version. Fields that the buyer has edited keep their typing. */
  function rebase(newer, edited = editedSince(base.values)) {
    form.reset({ ...newer.values, ...pick(form.getValues(), edited) });
    setBase(newer);
  }

  const fieldNames = () => Object.keys(flattenObject(saved.values)).filter((path) => inputs.has(path));
  const focusFirst = (hasError) => setFault({ field: fieldNames().find(hasError) });
  // A locked field cannot take focus, so this waits for the render that unlocks it.
  useEffect(() => {
    if (fault) inputs.get(fault.field)?.focus();
  }, [fault, inputs]);

  function finish() {
    setFinished(true);
    dropDraft(name);
    forgetAttempt(name);
    forgetDoubt(name);
  }

  async function send(parsed) {
    const sent = form.getValues();
    setSending(sent);
    try {
      await onSubmit(parsed, { base, sent, editedSince, rebase, finish, isOpen, setValue: form.setValue });
    } catch (error) {
      const shown = fieldNames().filter((field) => error.fields?.[field]);
      if (shown.length === 0) throw error;
      shown.forEach((field) => form.setError(field, { message: error.fields[field] }));
      focusFirst((field) => shown.includes(field));
    } finally {
      setSending(null);
    }
  }
  const action = useAction(() =>
    form.handleSubmit(send, (errors) => focusFirst((field) => get(errors, field)))(),
  );
  const unanswered = useStore(attempts, () => isInDoubt(name)) || action.error instanceof Unconfirmed;

  const locked = locks && Boolean(sending);
  return {
    control: form.control,
    setValue: (...change) => locked || form.setValue(...change),
    ...pick(action, ['busy', 'error']),
    submit: action.run,
    values,
    base,
    dirty,
    unsent: dirty && (!action.busy || changedKeys(sending ?? values, values).length > 0),
    locked,
    inDoubt: unanswered && !action.busy && !finished,
    restored: dirty && Boolean(draft),
    finished,
    finish,
    isOpen,
    rebase,
    focus: (field) => inputs.get(field)?.focus(),
    inputs,
  };
}
