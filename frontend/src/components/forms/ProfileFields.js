import { LIMITS } from '#rules/limits';
import { Field } from './Field';

export const PROFILE_LABELS = {
  name: 'Name',
  phone: 'Phone',
  company: 'Company',
  tradingAccountNo: 'Trading account number',
};

export const NEW_PASSWORD_HINT = `At least ${LIMITS.passwordMin} characters.`;

/** Name, phone and company. The return key then moves to `next`, or submits. */
export function ProfileFields({ form, next }) {
  return (
    <>
      <Field form={form} name="name" kind="name" label={PROFILE_LABELS.name} next="phone" />
      <Field
        form={form}
        name="phone"
        kind="phone"
        label={PROFILE_LABELS.phone}
        hint="A NZ mobile or landline."
        next="company"
      />
      <Field
        form={form}
        name="company"
        kind="company"
        label={PROFILE_LABELS.company}
        optional
        next={next}
        last={!next}
      />
    </>
  );
}

export function TradingNumberField({ form, optional, hint }) {
  return (
    <Field
      form={form}
      name="tradingAccountNo"
      kind="reference"
      label={PROFILE_LABELS.tradingAccountNo}
      optional={optional}
      hint={hint}
      last
    />
  );
}
