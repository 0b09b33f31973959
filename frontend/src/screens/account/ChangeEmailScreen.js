import { changeEmailSchema } from '#rules/schemas/account';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Card, Fact } from '../../components/ui/Card';
import { useEditForm } from '../../hooks/useEditForm';
import { changeEmail } from '../../services/account';

const blank = () => ({ email: '', password: '' });

function ChangeEmail({ me }) {
  const form = useEditForm({
    name: 'email',
    schema: changeEmailSchema,
    toValues: blank,
    save: (details) => changeEmail(details),
    done: 'Email changed',
  });
  return (
    <FormPage form={form}>
      <Card>
        <Fact name="You sign in with" value={me.email} />
        <Field
          form={form}
          name="email"
          kind="email"
          label="New email"
          hint="Check it carefully: we send no confirmation."
          next="password"
        />
        <Field form={form} name="password" kind="password" label="Current password" last />
      </Card>
    </FormPage>
  );
}

export function ChangeEmailScreen() {
  return <SignedInOnly title="Change email">{(me) => <ChangeEmail me={me} />}</SignedInOnly>;
}
