import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useToast } from '../../context/toast';
import { showConfirmation, showTab } from '../../navigation/moves';
import { session } from '../../services/account/session';
import { rereadStock, rereadWaysToPay } from '../../services/cache/queries';
import { cartStore } from '../../services/cart/cart';
import { noteOnCart } from '../../services/cart/cartNews';
import { attempts, forgetAttempt, unansweredOrder } from '../../services/device/attempts';
import { ADDRESS_ATTEMPT } from '../../services/orders/checkoutDraft';
import { placeOrder, resendOrder, withdrawOrder } from '../../services/orders/orders';
import { useIsOpen } from '../ui/useIsOpen';

export const useUnansweredOrder = () => useStore(attempts, () => unansweredOrder()?.body);

/**
 * Sends an order, or settles the unanswered one. After a success `sending` stays on while the screen slides away,
 * and `placed` says that the order's lines have left the cart.
 */
export function useOrderSender() {
  const navigation = useNavigation();
  const [changes, setChanges] = useState([]);
  const [sending, setSending] = useState(null);
  const lastOrderKey = useStore(cartStore, (state) => state.lastOrderKey);
  const toast = useToast();
  const isOpen = useIsOpen();
  const unanswered = useUnansweredOrder();
  async function run(request, body, rest) {
    setSending({ lastOrderKey });
    try {
      const order = await request(body, rest);
      forgetAttempt(ADDRESS_ATTEMPT);
      if (!order || order.status === 'cancelled') return showTab(navigation, 'Cart');
      if (request === withdrawOrder) toast('That order had already gone through');
      showConfirmation(navigation, order.id);
    } catch (error) {
      setSending(null);
      // The buyer went back while it was on its way, and would otherwise take it as placed.
      if (!isOpen() && !unansweredOrder() && session.getState().signedIn)
        noteOnCart('Your order did not go through. Check out again to place it.');
      if (error.code === 'payment_pending')
        return navigation.navigate('Order', { orderId: error.body.orderId, unpaidFirst: true });
      if (error.code === 'lines_changed') {
        const news = error.body.changedLines.map((change) => ({
          ...change,
          sentCents: body.lines.find((line) => line.variantId === change.variantId).unitCents,
        }));
        setChanges((earlier) => [
          ...earlier.filter((old) => !news.some((it) => it.variantId === old.variantId)),
          ...news,
        ]);
        await rereadStock();
      } else if (error.refused) {
        // Credit, verification or card payments may have changed since they were read.
        rereadWaysToPay();
      }
      throw error;
    }
  }
  return {
    send: (body, rest) => run(placeOrder, body, rest),
    resend: () => run(resendOrder, unanswered),
    withdraw: () => run(withdrawOrder, unanswered),
    sending: Boolean(sending),
    placed: Boolean(sending) && sending.lastOrderKey !== lastOrderKey,
    changes,
  };
}
