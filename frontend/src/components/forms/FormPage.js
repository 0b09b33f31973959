import { useStore } from 'zustand';
import { useOnline } from '../../hooks/reads/useOnline';
import { connection } from '../../services/network/connection';
import { PinnedBar } from '../layout/Screen';
import { Scroller } from '../layout/Scroller';
import { Button } from '../ui/Button';
import { Failure, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Unanswered } from './Unanswered';

/** Why a button that needs the server is off. */
export function OfflineReason({ action }) {
  const ourFault = useStore(connection, (state) => state.ourFault);
  return (
    <Text kind="label" tone="caution" centred frame>
      {ourFault
        ? `You can ${action} once the problem at our end is fixed.`
        : `You need a connection to ${action}.`}
    </Text>
  );
}

function describeChange(label, value) {
  if (typeof value === 'boolean') return `${label}: ${value ? 'yes' : 'no'}.`;
  return value ? `${label} is now “${value}”.` : `${label} was removed.`;
}

function Conflict({ changes, labels }) {
  const told = Object.entries(changes).map(([name, value]) => describeChange(labels[name], value));
  const message = [...told, 'Your typing is still here. Check it, then save again.'].join(' ');
  return <Notice title="Changed on another phone" message={message} announce />;
}

/** Why the fields hold something other than what is saved. */
function TypingNotice({ form: { news, dirty, restored, inDoubt, busy }, labels }) {
  if (news?.conflict) return <Conflict changes={news.conflict} labels={labels} />;
  if (news?.savedSoFar && dirty)
    return (
      <Notice
        title={news.savedSoFar}
        message="That went through, but what you have typed since has not."
        announce
      />
    );
  if (!restored) return null;
  const unsaved = inDoubt || busy ? '' : ' It has not been saved yet.';
  return <Notice tone="progress" message={`We kept what you typed earlier.${unsaved}`} />;
}

/** Fields that scroll, over a pinned button that the keyboard never covers. `labels` name fields in a conflict. */
export function FormPage({ form, action = 'Save', kind, labels, children }) {
  const { inDoubt, error } = form;
  // Retry stays on with no signal: trying is the quickest way to learn that it is back.
  const cutOff = !useOnline() && !inDoubt;
  return (
    <>
      <Scroller toTopOn={form.news}>
        <TypingNotice form={form} labels={labels} />
        {children}
      </Scroller>
      <PinnedBar>
        {inDoubt ? <Unanswered error={error} /> : <Failure error={error} />}
        {cutOff && !form.busy && <OfflineReason action={action.toLowerCase()} />}
        <Button
          kind={kind}
          label={inDoubt ? 'Retry' : action}
          wary={kind === 'danger' || Boolean(form.news?.conflict)}
          busy={form.busy}
          disabled={cutOff || form.canSubmit === false}
          onPress={() => form.submit()}
        />
      </PinnedBar>
    </>
  );
}
