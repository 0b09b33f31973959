import { changeEmailSchema } from '#rules/schemas/account';
import { email } from '#rules/schemas/fields';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Card, Fact } from '../../components/ui/Card';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { changeEmail } from '../../services/account/account';
import { isInDoubt } from '../../services/account/outcomes';

const FORM = 'email';
const blank = () => ({ email: '', password: '' });

// While a change is in doubt, the profile may already show the new email.
const schemaFor = (me) =>
  changeEmailSchema.extend({
    email: email.refine(
      (typed) => typed !== me.email || isInDoubt(FORM),
      'That is already your email. Enter a different one',
    ),
  });

function ChangeEmail({ me }) {
  const form = useEditForm({
    name: FORM,
    schema: schemaFor(me),
    toValues: blank,
    save: (details) => changeEmail(FORM, details),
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
