import { useOnline } from '../../hooks/useOnline';
import { PinnedBar } from '../layout/Screen';
import { Scroller } from '../layout/Scroller';
import { Button } from '../ui/Button';
import { Failure, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Why a button that needs the server is off. */
export function OfflineReason({ action }) {
  return (
    <Text kind="label" tone="caution" centred frame>
      You need a connection to {action}.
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

/** Fields that scroll, over a pinned button that the keyboard never covers. `labels` name fields in a conflict. */
export function FormPage({ form, action = 'Save', kind, labels, children }) {
  const online = useOnline();
  return (
    <>
      <Scroller toTopOn={form.conflict}>
        {form.conflict && <Conflict changes={form.conflict} labels={labels} />}
        {form.restored && !form.conflict && (
          <Notice tone="progress" message="We kept what you typed earlier. It has not been saved yet." />
        )}
        {children}
      </Scroller>
      <PinnedBar>
        <Failure error={form.error} />
        {!online && <OfflineReason action={action.toLowerCase()} />}
        <Button
          kind={kind}
          label={action}
          busy={form.busy}
          disabled={!online || form.canSubmit === false}
          onPress={() => form.submit()}
        />
      </PinnedBar>
    </>
  );
}
