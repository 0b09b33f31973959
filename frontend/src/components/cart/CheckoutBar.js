import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { paymentMethodsFor } from '#rules/credit';
import { capsFor, partOfferText } from '#rules/partOfCart';
import { textWidth } from '../../constants/fonts';
import { useMe, useSignedIn, useSupplier } from '../../hooks/account/useAccount';
import { useNamedFulfilment } from '../../hooks/cart/useCart';
import { useOnline } from '../../hooks/reads/useOnline';
import { setCaps } from '../../services/cart/partOfCart';
import { OfflineReason } from '../forms/FormPage';
import { PinnedBar } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { namedLines } from './namedLines';

/** Whether the shop takes no cards and this buyer, as far as we know, has no verified account. */
export function useNoWayToPay() {
  const supplier = useSupplier();
  const me = useMe().data;
  const signedIn = useSignedIn();
  const known = Boolean(supplier) && (Boolean(me) || !signedIn);
  return known && paymentMethodsFor(me, supplier).length === 0;
}

function blockedBy(lines) {
  const blocking = lines.filter((line) => line.problem);
  return blocking.length > 0 ? `Sort out ${namedLines(blocking)} to check out.` : null;
}

/**
 * Checkout, or the reason it is off and an offer to order what is here. An `unanswered` order must always be
 * reachable, whatever the cart holds.
 */
export function CheckoutBar({ lines, complete, total, unanswered }) {
  const navigation = useNavigation();
  const { deliveryType, centre } = useNamedFulfilment();
  const online = useOnline();
  const signedIn = useSignedIn();
  const noWayToPay = useNoWayToPay() && signedIn;
  const reason = unanswered
    ? null
    : (blockedBy(lines) ?? (noWayToPay ? 'You have no way to pay yet.' : null));
  const place = deliveryType === 'pickup' ? (centre?.name ?? 'your centre') : 'the warehouse';
  const partOffer = !unanswered && !noWayToPay && partOfferText(lines, place);
  function checkOut(caps) {
    if (!unanswered) setCaps(caps);
    if (signedIn) navigation.navigate('Checkout');
    else navigation.navigate('SignIn', { then: 'Checkout' });
  }
  return (
    <PinnedBar>
      {!online && <OfflineReason action="check out" />}
      {online && reason && (
        <Text kind="label" tone="bad" centred frame>
          {reason}
        </Text>
      )}
      <Row wrap>
        <Button
          compact={Boolean(partOffer)}
          label={total && !partOffer ? `Checkout · ${total}` : 'Checkout'}
          disabled={!online || Boolean(reason) || !(complete || unanswered)}
          onPress={() => checkOut(null)}
          style={styles.checkout}
        />
        {partOffer && (
          <Button
            compact
            label={partOffer}
            disabled={!online || !complete}
            onPress={() => checkOut(capsFor(lines))}
            style={styles.part}
          />
        )}
      </Row>
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  checkout: { flexGrow: 1 },
  part: { flexGrow: 100, flexBasis: textWidth(170) },
});
