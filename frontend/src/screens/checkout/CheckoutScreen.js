import { CheckoutForm } from '../../components/checkout/CheckoutForm';
import { UnansweredOrder } from '../../components/checkout/UnansweredOrder';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Loaded, Skeleton } from '../../components/layout/States';
import { useSupplierQuery } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useOrderSender, useUnansweredOrder } from '../../hooks/useCheckout';

function Checkout({ me }) {
  const supplier = useSupplierQuery();
  const sender = useOrderSender();
  const unanswered = useUnansweredOrder();
  const resend = useAction(sender.send);
  // An order on its first way to the server is unanswered too, but its form stays in view.
  if (unanswered && (resend.busy || !sender.sending))
    return <UnansweredOrder body={unanswered} resend={resend} />;
  if (resend.busy) return <Skeleton />;
  return (
    <Loaded query={supplier}>
      {(data) => <CheckoutForm me={me} supplier={data} sender={sender} earlierError={resend.error} />}
    </Loaded>
  );
}

export function CheckoutScreen() {
  return <SignedInOnly title="Checkout">{(me) => <Checkout me={me} />}</SignedInOnly>;
}
