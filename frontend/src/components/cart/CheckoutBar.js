import { useNavigation } from '@react-navigation/native';
import { paymentMethodsFor } from '#rules/credit';
import { useMe, useSignedIn, useSupplier } from '../../hooks/account/useAccount';
import { useOnline } from '../../hooks/reads/useOnline';
import { listed } from '../../utils/format';
import { OfflineReason } from '../forms/FormPage';
import { PinnedBar } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const NAMED_LINES = 2;

/** Whether the shop takes no cards and this buyer, as far as we know, has no verified account. */
export function useNoWayToPay() {
  const supplier = useSupplier();
  const me = useMe().data;
  const signedIn = useSignedIn();
  const known = Boolean(supplier) && (Boolean(me) || !signedIn);
  return known && paymentMethodsFor(me, supplier).length === 0;
}

function blockedBy(lines) {
  const titles = lines.filter((line) => line.problem).map((line) => line.title);
  if (titles.length === 0) return null;
  const more = titles.length > NAMED_LINES ? [`${titles.length - NAMED_LINES} more`] : [];
  return `Sort out ${listed([...titles.slice(0, NAMED_LINES), ...more])} to check out.`;
}

/** Checkout, or the reason it is off. An `unanswered` order must always be reachable, whatever the cart holds. */
export function CheckoutBar({ lines, complete, total, unanswered }) {
  const navigation = useNavigation();
  const online = useOnline();
  const signedIn = useSignedIn();
  const noWayToPay = useNoWayToPay() && signedIn;
  const reason = unanswered
    ? null
    : (blockedBy(lines) ?? (noWayToPay ? 'You have no way to pay yet.' : null));
  return (
    <PinnedBar>
      {!online && <OfflineReason action="check out" />}
      {online && reason && (
        <Text kind="label" tone="bad" centred frame>
          {reason}
        </Text>
      )}
      <Button
        label={total ? `Checkout · ${total}` : 'Checkout'}
        disabled={!online || Boolean(reason) || !(complete || unanswered)}
        onPress={() =>
          signedIn ? navigation.navigate('Checkout') : navigation.navigate('SignIn', { then: 'Checkout' })
        }
      />
    </PinnedBar>
  );
}
