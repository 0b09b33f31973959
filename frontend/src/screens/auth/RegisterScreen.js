import { registerSchema } from '#rules/schemas/account';
import { PolicyLinks } from '../../components/account/PolicyLinks';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { NEW_PASSWORD_HINT, ProfileFields, TradingNumberField } from '../../components/forms/ProfileFields';
import { Screen } from '../../components/layout/Screen';
import { Card, Section } from '../../components/ui/Card';
import { useSignInForm } from '../../hooks/account/useSignInForm';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { register } from '../../services/account/account';

const FORM = 'register';
const BLANK = { name: '', phone: '', company: '', email: '', password: '', tradingAccountNo: '' };

export function RegisterScreen() {
  const form = useSignInForm({
    name: FORM,
    schema: registerSchema,
    values: BLANK,
    request: (details) => register(FORM, details),
  });
  useLeaveGuard(form);
  return (
    <Screen title="Register">
      <FormPage form={form} action="Create account">
        <Section title="About you">
          <Card>
            <ProfileFields form={form} next="email" />
          </Card>
        </Section>
        <Section title="Signing in">
          <Card>
            <Field form={form} name="email" kind="email" label="Email" next="password" />
            <Field
              form={form}
              name="password"
              kind="newPassword"
              label="Password"
              hint={NEW_PASSWORD_HINT}
              next="tradingAccountNo"
            />
          </Card>
        </Section>
        <Section title="Ordering on account">
          <Card>
            <TradingNumberField
              form={form}
              optional
              hint="We check it with the account’s contact first. You can add it later."
            />
          </Card>
        </Section>
        <PolicyLinks />
      </FormPage>
    </Screen>
  );
}
