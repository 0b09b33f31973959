import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '../context/toast';
import { changedKeys, pick, sameData } from '../utils/objects';
import { useDraftForm } from './useDraftForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useOnline } from './useOnline';

/**
 * A form that saves, confirms and goes back, and asks before it is left with unsaved changes.
 * `record` is what is being edited (none for something new) and `toValues` turns it into field values.
 * `save(parsed, { changes, revision })` may resolve with `false` to stay on the form.
 * `sendsUnchanged` turns Save on before anything is edited.
 */
export function useEditForm({ name, schema, record, toValues, save, done, sendsUnchanged }) {
  const navigation = useNavigation();
  const toast = useToast();
  const online = useOnline();
  const [conflict, setConflict] = useState(null);
  const versionOf = (source) => ({ values: toValues(source), revision: source?.revision });
  const saved = versionOf(record);

  async function onSubmit(parsed, { base, edited, rebase, finish }) {
    setConflict(null);
    const changes = sendsUnchanged ? parsed : pick(parsed, edited);
    try {
      if ((await save(parsed, { changes, revision: base.revision })) === false) return;
    } catch (error) {
      if (error.code !== 'stale') throw error;
      const { current } = error.body;
      // After a lost reply, the newer version is this very edit.
      if (sendsUnchanged || changedKeys(current, changes).length > 0) {
        const theirs = versionOf(current);
        setConflict(pick(theirs.values, changedKeys(base.values, theirs.values)));
        return rebase(theirs);
      }
    }
    toast(done);
    finish();
  }
  const form = useDraftForm({ name, schema, saved, onSubmit });

  const isBehind =
    !form.dirty && !form.finished && !(saved.revision < form.base.revision) && !sameData(saved, form.base);
  const catchUp = useEffectEvent(() => form.rebase(saved));
  useEffect(() => {
    if (isBehind) catchUp();
  }, [isBehind]);

  useLeaveGuard(form);

  const leave = useEffectEvent(() => navigation.isFocused() && navigation.goBack());
  useEffect(() => {
    if (form.finished) leave();
  }, [form.finished]);

  const canSubmit = online && !form.finished && (form.dirty || Boolean(sendsUnchanged));
  return {
    ...form,
    conflict,
    canSubmit,
    submit: ({ evenUnchanged } = {}) => (canSubmit || evenUnchanged) && form.submit(),
  };
}
