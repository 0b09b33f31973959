import { resetSchema } from '#rules/schemas/account';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { NEW_PASSWORD_HINT } from '../../components/forms/ProfileFields';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { CallButton } from '../../components/ui/CallButton';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useSupplier } from '../../hooks/account/useAccount';
import { useSignInForm } from '../../hooks/account/useSignInForm';
import { resetPassword } from '../../services/account/account';

export function ForgotPasswordScreen({ navigation, route }) {
  const values = { email: route.params?.email ?? '', code: '', newPassword: '' };
  const form = useSignInForm({ schema: resetSchema, values, request: resetPassword });
  return (
    <Screen title="Forgot password">
      <FormPage form={form} action="Set new password">
        <Card title="1. Phone us">
          <Text kind="input">
            Phone any trade centre. We ring you back on the number in your account and read out an 8-digit
            code. It works once, for an hour.
          </Text>
          <CallButton phone={useSupplier()?.phone} />
          <Button kind="link" label="Find a trade centre" onPress={() => navigation.navigate('Centres')} />
        </Card>
        <Card title="2. Enter the code">
          <Field form={form} name="email" kind="email" label="Email" next="code" />
          <Field form={form} name="code" kind="code" label="Code" next="newPassword" />
          <Field
            form={form}
            name="newPassword"
            kind="newPassword"
            label="New password"
            hint={NEW_PASSWORD_HINT}
            last
          />
        </Card>
      </FormPage>
    </Screen>
  );
}
