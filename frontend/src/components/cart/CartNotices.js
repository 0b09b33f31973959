import { LIMITS } from '#rules/limits';
import { variantTitle } from '#rules/options';
import { counted } from '#rules/text';
import { useSupplier } from '../../hooks/account/useAccount';
import { useLeftOut } from '../../hooks/cart/useCart';
import { dismissLeftOut } from '../../services/cart/cart';
import { Button } from '../ui/Button';
import { CallButton } from '../ui/CallButton';
import { Notice } from '../ui/Notice';
import { useNoWayToPay } from './CheckoutBar';

export function NoWayToPay() {
  const supplier = useSupplier();
  if (!useNoWayToPay()) return null;
  return (
    <Notice
      title="Card payment isn’t available"
      message="Ordering here needs a verified trading account. Phone us to order, or to set one up."
    >
      <CallButton phone={supplier.phone} />
    </Notice>
  );
}

/** Names the saved lines that did not fit when two carts were merged. */
export function LeftOut() {
  const { ids, variants } = useLeftOut();
  if (ids.length === 0) return null;
  const names = variants ? ` Left out: ${variants.map(variantTitle).join(', ')}.` : '';
  return (
    <Notice
      title={`${counted(ids.length, 'saved item')} did not fit`}
      message={`A cart holds at most ${LIMITS.cartLines} lines.${names}`}
    >
      <Button kind="outline" compact label="OK" onPress={dismissLeftOut} />
    </Notice>
  );
}
