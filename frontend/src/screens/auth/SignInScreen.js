import { useStore } from 'zustand';
import { loginSchema } from '#rules/schemas/account';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useSignInForm } from '../../hooks/account/useSignInForm';
import { lapse } from '../../services/account/session';
import { server } from '../../services/network/server';

const BLANK = { email: '', password: '' };

export function SignInScreen({ navigation, route }) {
  const form = useSignInForm({ schema: loginSchema, values: BLANK, request: server.login });
  const lapsed = useStore(lapse, (state) => state.lapsed);
  const then = route.params?.then;
  return (
    <Screen title="Sign in">
      <FormPage form={form} action="Sign in">
        {lapsed && (
          <Notice
            tone="progress"
            message="Your session has ended. Sign in again: your cart and typing are kept."
            announce
          />
        )}
        {!lapsed && then === 'Checkout' && (
          <Notice tone="progress" message="Sign in to check out. Your cart is kept." />
        )}
        <Card>
          <Field form={form} name="email" kind="email" label="Email" next="password" />
          <Field form={form} name="password" kind="password" label="Password" last />
          <Button
            kind="link"
            label="Forgot password?"
            onPress={() => navigation.navigate('ForgotPassword', { then, email: form.values.email })}
          />
        </Card>
        <Button
          kind="link"
          label="New here? Create an account"
          onPress={() => navigation.navigate('Register', { then })}
        />
      </FormPage>
    </Screen>
  );
}
