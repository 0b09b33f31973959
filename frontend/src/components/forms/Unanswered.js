import { NOT_KNOWN, Unconfirmed } from '../../services/network/ApiError';
import { Button } from '../ui/Button';
import { Failure, Notice } from '../ui/Notice';

/** Says that a write's outcome is not known. After a restart there is no `error` to say why. */
export function Unanswered({ error, children }) {
  const message = error instanceof Unconfirmed ? error.message : NOT_KNOWN;
  return (
    <Notice message={`${message} It is safe to retry.`} announce>
      {children}
    </Notice>
  );
}

/** How a `useAction` write outside a form went wrong, with Retry while its outcome is not known. */
export function ActionFailure({ action: { error, run } }) {
  if (!(error instanceof Unconfirmed)) return <Failure error={error} />;
  return (
    <Unanswered error={error}>
      <Button kind="outline" label="Retry" wary onPress={() => run()} />
    </Unanswered>
  );
}
