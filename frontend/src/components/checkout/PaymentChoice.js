import { formatMoney } from '#rules/money';
import { NoWayToPay } from '../cart/CartNotices';
import { Section } from '../ui/Card';
import { ChoiceCard } from '../ui/Choice';
import { Column } from '../ui/Stack';

const describe = (me) => ({
  account: {
    icon: 'business-outline',
    title: 'Trading account',
    note: `${me.tradingAccountNo} · ${formatMoney(me.availableCreditCents ?? 0)} credit available`,
  },
  card: { icon: 'card-outline', title: 'Credit card', note: 'You enter the card next' },
});

export function PaymentChoice({ me, methods, method, onChoose }) {
  return (
    <Section title="Payment">
      <NoWayToPay />
      <Column role="radiogroup" aria-label="Payment method">
        {methods.map((name) => (
          <ChoiceCard
            key={name}
            {...describe(me)[name]}
            checked={name === method}
            onPress={() => onChoose(name)}
          />
        ))}
      </Column>
    </Section>
  );
}
