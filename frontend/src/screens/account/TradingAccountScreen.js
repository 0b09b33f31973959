import { tradingStatusAfter } from '#rules/credit';
import { tradingAccountSchema } from '#rules/schemas/account';
import { creditFigures } from '../../components/account/AccountBand';
import { TRADING_WORDS } from '../../components/account/tradingWords';
import { FormPage } from '../../components/forms/FormPage';
import { PROFILE_LABELS, TradingNumberField } from '../../components/forms/ProfileFields';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useConfirm } from '../../context/confirm';
import { useEditForm } from '../../hooks/useEditForm';
import { useOnline } from '../../hooks/useOnline';
import { updateProfile } from '../../services/account';

const toValues = (me) => ({ tradingAccountNo: me.tradingAccountNo ?? '' });

const lossWarning = (me, number) => ({
  title: 'Lose your verification?',
  message: `You will not be able to order on account until we have checked ${number ? 'the new number' : 'a number again'}. Anything owing stays with ${me.tradingAccountNo}.`,
  action: number ? 'Change the number' : 'Remove the number',
  cancel: 'Keep my verification',
});

function TradingAccount({ me }) {
  const confirm = useConfirm();
  const online = useOnline();
  const verified = me.tradingStatus === 'verified';
  const rejected = me.tradingStatus === 'rejected';
  async function save({ tradingAccountNo }, { revision }) {
    const loses = verified && tradingStatusAfter(me, tradingAccountNo) !== 'verified';
    if (loses && !(await confirm(lossWarning(me, tradingAccountNo)))) return false;
    return updateProfile({ tradingAccountNo, revision });
  }
  const form = useEditForm({
    name: 'trading',
    schema: tradingAccountSchema,
    record: me,
    toValues,
    save,
    done: 'Trading account updated',
    sendsUnchanged: rejected,
  });
  function remove() {
    form.setValue('tradingAccountNo', '');
    form.submit({ evenUnchanged: true });
  }
  const { tone, short, next } = TRADING_WORDS[me.tradingStatus];
  return (
    <FormPage
      form={form}
      labels={PROFILE_LABELS}
      action={rejected && !form.dirty ? 'Ask us to check again' : 'Save'}
    >
      <Notice tone={tone} title={short} message={next} />
      {verified && (
        <Card title="Credit, including GST">
          {creditFigures(me).map(([name, value]) => (
            <Fact key={name} name={name} value={value} kind="strong" />
          ))}
        </Card>
      )}
      <Card>
        <TradingNumberField form={form} hint="It is printed on your invoices and statements." />
        {me.tradingAccountNo && (
          <Button
            kind="link"
            tone="bad"
            icon="trash-outline"
            label="Remove this number"
            disabled={!online}
            onPress={remove}
          />
        )}
      </Card>
    </FormPage>
  );
}

export function TradingAccountScreen() {
  return <SignedInOnly title="Trading account">{(me) => <TradingAccount me={me} />}</SignedInOnly>;
}
