import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { CheckoutForm } from '../../components/checkout/CheckoutForm';
import { UnansweredOrder } from '../../components/checkout/UnansweredOrder';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Loaded, Skeleton } from '../../components/layout/States';
import { useSupplierQuery } from '../../hooks/account/useAccount';
import { useCartReadOnFocus } from '../../hooks/cart/useCart';
import { useAction } from '../../hooks/forms/useAction';
import { useOrderSender, useUnansweredOrder } from '../../hooks/orders/useOrderSender';
import { cartStore } from '../../services/cart/cart';
import { draftFitsCart, dropCheckoutDraft, openCheckoutDraft } from '../../services/orders/checkoutDraft';

/** The form reads its draft once, so it waits until another cart's has been dropped, and is made anew to clear it. */
function DraftedForm(props) {
  const fits = useStore(cartStore, draftFitsCart);
  const [edition, setEdition] = useState(0);
  if (fits && edition === 0) setEdition(1);
  useLayoutEffect(openCheckoutDraft, [edition]);
  function startAfresh() {
    dropCheckoutDraft();
    setEdition(edition + 1);
  }
  return edition > 0 && <CheckoutForm key={edition} {...props} onStartAfresh={startAfresh} />;
}

function Checkout({ me }) {
  const supplier = useSupplierQuery();
  const sender = useOrderSender();
  const unanswered = useUnansweredOrder();
  const resend = useAction(sender.resend);
  const withdraw = useAction(sender.withdraw);
  const settling = resend.busy || withdraw.busy;
  useCartReadOnFocus();
  // An order on its first way to the server is unanswered too, but its form stays in view.
  if (unanswered && (settling || !sender.sending))
    return <UnansweredOrder body={unanswered} resend={resend} withdraw={withdraw} />;
  if (settling) return <Skeleton />;
  return (
    <Loaded query={supplier}>
      {(data) => (
        <DraftedForm me={me} supplier={data} sender={sender} earlierError={resend.error ?? withdraw.error} />
      )}
    </Loaded>
  );
}

export function CheckoutScreen() {
  return <SignedInOnly title="Checkout">{(me) => <Checkout me={me} />}</SignedInOnly>;
}
