import { useRef } from 'react';
import { tradingStatusAfter } from '#rules/credit';
import { tradingAccountSchema } from '#rules/schemas/account';
import { creditFigures } from '../../components/account/AccountBand';
import { tradingWords } from '../../components/account/tradingWords';
import { UnsettledOrders } from '../../components/account/UnsettledOrders';
import { FormPage } from '../../components/forms/FormPage';
import { PROFILE_LABELS, TradingNumberField } from '../../components/forms/ProfileFields';
import { ActionFailure } from '../../components/forms/Unanswered';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useConfirm } from '../../context/confirm';
import { useToast } from '../../context/toast';
import { useMe } from '../../hooks/account/useAccount';
import { useAction } from '../../hooks/forms/useAction';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useOnline } from '../../hooks/reads/useOnline';
import { readFreshMe, updateProfile } from '../../services/account/account';
import { isInDoubt, onceSaved } from '../../services/account/outcomes';

const FORM = 'trading';
// Staff often verify a number while the buyer is on the phone to them, with this screen open.
const POLL_MS = 5000;

const toValues = (me) => ({ tradingAccountNo: me.tradingAccountNo ?? '' });

const lossWarning = (me, number) => ({
  title: 'Lose your verification?',
  message: `You will not be able to order on account until we have checked ${number ? 'the new number' : 'a number again'}. Anything owing stays with ${me.tradingAccountNo}.`,
  action: number ? 'Change the number' : 'Remove the number',
  cancel: 'Keep my verification',
});

function TradingAccount({ me }) {
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const verified = me.tradingStatus === 'verified';
  const rejected = me.tradingStatus === 'rejected';
  // Retry does not ask again about a number that the buyer has just agreed to.
  const agreedTo = useRef(undefined);
  useMe({ refetchInterval: POLL_MS });

  async function saveNumber(formName, tradingAccountNo, revision) {
    const now = await readFreshMe();
    const loses =
      now.tradingStatus === 'verified' && tradingStatusAfter(now, tradingAccountNo) !== 'verified';
    if (loses && !(isInDoubt(formName) && agreedTo.current === tradingAccountNo)) {
      if (!(await confirm(lossWarning(now, tradingAccountNo)))) return false;
      agreedTo.current = tradingAccountNo;
    }
    return updateProfile(formName, { tradingAccountNo, revision });
  }
  const form = useEditForm({
    name: FORM,
    schema: tradingAccountSchema,
    record: me,
    toValues,
    save: ({ tradingAccountNo }, { revision }) => saveNumber(FORM, tradingAccountNo, revision),
    done: 'Trading account updated',
    sendsUnchanged: rejected,
  });
  const remove = useAction(() =>
    onceSaved(saveNumber(`${FORM}/removal`, null, me.revision), (saved) => {
      if (!saved) return;
      toast('Trading account number removed');
      form.finish();
    }),
  );
  const { tone, short, next } = tradingWords(me);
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
            wary
            busy={remove.busy}
            disabled={!online || form.busy}
            onPress={() => remove.run()}
          />
        )}
        <ActionFailure action={remove} />
      </Card>
      {verified && <UnsettledOrders owingCents={me.owingCents} />}
    </FormPage>
  );
}

export function TradingAccountScreen() {
  return <SignedInOnly title="Trading account">{(me) => <TradingAccount me={me} />}</SignedInOnly>;
}
