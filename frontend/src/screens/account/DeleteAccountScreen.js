import { GOES, STAYS } from '#rules/deletion';
import { deleteAccountSchema } from '#rules/schemas/account';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useConfirm } from '../../context/confirm';
import { useDraftForm } from '../../hooks/forms/useDraftForm';
import { deleteAccount } from '../../services/account/account';

const LAST_CHANCE = {
  title: 'Delete your account for good?',
  message: 'This cannot be undone.',
  action: 'Delete for good',
  cancel: 'Keep my account',
};
const BLANK = { values: { password: '' } };

function Points({ title, points, icon, tone }) {
  return (
    <Card title={title}>
      {points.map((point) => (
        <Row key={point} top>
          <Icon name={icon} tone={tone} size={18} />
          <Text grow>{point}</Text>
        </Row>
      ))}
    </Card>
  );
}

function DeleteAccount() {
  const confirm = useConfirm();
  async function onSubmit(details) {
    if (form.inDoubt || (await confirm(LAST_CHANCE))) await deleteAccount(details);
  }
  const form = useDraftForm({ schema: deleteAccountSchema, saved: BLANK, onSubmit });
  return (
    <FormPage form={{ ...form, canSubmit: form.dirty }} kind="danger" action="Delete my account">
      <Points title="What goes" points={GOES} icon="close-circle-outline" tone="bad" />
      <Points title="What stays" points={STAYS} icon="archive-outline" tone="muted" />
      <Card>
        <Field form={form} name="password" kind="password" label="Current password" last />
      </Card>
    </FormPage>
  );
}

export function DeleteAccountScreen() {
  return <SignedInOnly title="Delete account">{() => <DeleteAccount />}</SignedInOnly>;
}
