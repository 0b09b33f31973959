import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { LIMITS } from '#rules/limits';
import { variantTitle } from '#rules/options';
import { counted } from '#rules/text';
import { useSupplier } from '../../hooks/useAccount';
import { cartStore, dismissLeftOut } from '../../services/cart';
import { server } from '../../services/server';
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
  const ids = useStore(cartStore, (state) => state.leftOut);
  const { data } = useQuery({
    queryKey: ['leftOut', ids],
    queryFn: () => server.getVariants(ids.slice(0, LIMITS.lookupIds)),
    enabled: ids.length > 0,
    gcTime: 0,
  });
  if (ids.length === 0) return null;
  const names = data ? ` Left out: ${data.items.map(variantTitle).join(', ')}.` : '';
  return (
    <Notice
      title={`${counted(ids.length, 'saved item')} did not fit`}
      message={`A cart holds at most ${LIMITS.cartLines} lines.${names}`}
    >
      <Button kind="outline" compact label="OK" onPress={dismissLeftOut} />
    </Notice>
  );
}
