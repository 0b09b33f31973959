import { orderTotals } from '#rules/money';
import { counted } from '#rules/text';
import { Totals } from '../cart/Totals';
import { FormPage } from '../forms/FormPage';
import { Notice } from '../ui/Notice';

export const UNANSWERED_TITLE = 'We haven’t heard back about your order';

/** An order whose reply never came. It can only be sent again as it was, which cannot make a second one. */
export function UnansweredOrder({ body, resend }) {
  const what = `${counted(body.lines.length, 'item')} ${body.deliveryType === 'pickup' ? 'for pickup' : 'by courier'}`;
  const how = body.paymentMethod === 'card' ? 'by card' : 'on account';
  return (
    <FormPage form={{ ...resend, submit: () => resend.run(body) }} action="Place order">
      <Notice
        title={UNANSWERED_TITLE}
        message={`Your order for ${what}, ${how}, may already have gone through. Tap Place order to finish it. You will not be ordering or paying twice.`}
        announce
      />
      <Totals totals={orderTotals(body.lines, body.deliveryType)} />
    </FormPage>
  );
}
