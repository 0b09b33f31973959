import { useNavigation, useRoute } from '@react-navigation/native';
import { pick } from 'es-toolkit/object/pick';
import { useEffect, useEffectEvent, useState } from 'react';
import { useConfirm } from '../../context/confirm';
import { useToast } from '../../context/toast';
import { forgetDoubt, onceSaved, triesInDoubt } from '../../services/account/outcomes';
import { readDraft } from '../../services/device/drafts';
import { changedKeys, sameData } from '../../utils/changes';
import { useOnline } from '../reads/useOnline';
import { useDraftForm } from './useDraftForm';
import { useLeaveGuard } from './useLeaveGuard';

const failedBehind = (error) => ({
  title: error.refused ? 'That was not saved' : 'Not confirmed yet',
  message: error.message,
  action: 'Go back to it',
  cancel: 'Later',
});

/**
 * A form that saves, confirms and goes back, and asks before it is left with unsaved changes.
 * `record` is what is being edited (none for something new) and `toValues` turns it into field values.
 * `save(parsed, { changes, revision })` resolves with the saved record, or `false` to stay on the form.
 * `sendsUnchanged` turns Save on before anything is edited.
 */
export function useEditForm({ name, schema, record, toValues, save, done, sendsUnchanged }) {
  const navigation = useNavigation();
  const route = useRoute();
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const [news, setNews] = useState(null);
  const versionOf = (source) => ({ values: toValues(source), revision: source?.revision });
  const saved = versionOf(record);

  async function onSubmit(parsed, { base, sent, editedSince, rebase, finish, isOpen }) {
    setNews(null);
    const earlier = triesInDoubt(name);
    // A field that an unanswered save may have changed is sent again, even if it has been typed back.
    const edited = () => [...editedSince(base.values), ...earlier.flatMap(Object.keys)];
    const changes = sendsUnchanged ? parsed : pick(parsed, edited());

    function afterSave(reply) {
      if (reply === false) return;
      const typedSince = editedSince(sent);
      if (typedSince.length > 0) setNews({ savedSoFar: done });
      else toast(done);
      const stays = isOpen() && (typedSince.length > 0 || !navigation.isFocused());
      if (!stays) return finish();
      if (record) rebase(versionOf(reply), typedSince);
    }

    async function saveOver(revision) {
      try {
        await onceSaved(save(parsed, { changes, revision }), afterSave);
      } catch (error) {
        if (error.code !== 'stale') throw error;
        const { current } = error.body;
        const newer = versionOf(current);
        const isOurs = (field) => [...earlier, changes].some((ours) => ours[field] === current[field]);
        const theirs = changedKeys(base.values, newer.values).filter((field) => !isOurs(field));
        rebase(newer, edited());
        if (theirs.length === 0) return saveOver(newer.revision);
        if (!isOpen()) throw error;
        setNews({ conflict: pick(newer.values, theirs) });
      }
    }

    try {
      await saveOver(base.revision);
    } catch (error) {
      // The buyer went back while it was saving, and would otherwise never hear.
      if (!isOpen() && readDraft(name) && (await confirm(failedBehind(error))))
        navigation.navigate(route.name, route.params);
      throw error;
    }
  }
  const form = useDraftForm({ name, schema, saved, onSubmit, locks: false });

  const isOlder = (saved.revision ?? 0) < form.base.revision;
  const isAtRest = !form.dirty && !form.busy && !form.inDoubt && !form.finished;
  const isBehind = isAtRest && !isOlder && !sameData(saved, form.base);
  const catchUp = useEffectEvent(() => form.rebase(saved));
  useEffect(() => {
    if (isBehind) catchUp();
  }, [isBehind]);

  // After a restart no request is left to ask about, but a newer record that holds the typing settles it.
  const typed =
    form.inDoubt && !form.error && saved.revision > form.base.revision && schema.safeParse(form.values).data;
  const wasSaved = Boolean(typed) && changedKeys(record, typed).length === 0;
  const settle = useEffectEvent(() => {
    forgetDoubt(name);
    form.rebase(saved, []);
    toast(done);
  });
  useEffect(() => {
    if (wasSaved) settle();
  }, [wasSaved]);

  useLeaveGuard(form);

  const leave = useEffectEvent(() => navigation.isFocused() && navigation.goBack());
  useEffect(() => {
    if (form.finished) leave();
  }, [form.finished]);

  const canSubmit = form.inDoubt || (online && !form.finished && (form.dirty || Boolean(sendsUnchanged)));
  return { ...form, news, canSubmit, submit: () => canSubmit && form.submit() };
}
