import { changePasswordSchema } from '#rules/schemas/account';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { NEW_PASSWORD_HINT } from '../../components/forms/ProfileFields';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { changePassword } from '../../services/account/account';

const FORM = 'password';
const blank = () => ({ currentPassword: '', newPassword: '' });

function ChangePassword() {
  const form = useEditForm({
    name: FORM,
    schema: changePasswordSchema,
    toValues: blank,
    save: (passwords) => changePassword(FORM, passwords),
    done: 'Password changed',
  });
  return (
    <FormPage form={form}>
      <Card>
        <Field
          form={form}
          name="currentPassword"
          kind="password"
          label="Current password"
          next="newPassword"
        />
        <Field
          form={form}
          name="newPassword"
          kind="newPassword"
          label="New password"
          hint={NEW_PASSWORD_HINT}
          last
        />
        <Text tone="muted">You stay signed in here, and are signed out on every other phone.</Text>
      </Card>
    </FormPage>
  );
}

export function ChangePasswordScreen() {
  return <SignedInOnly title="Change password">{() => <ChangePassword />}</SignedInOnly>;
}
