import { ADDRESS_LABELS } from '../../utils/address';
import { Field } from './Field';

/** The address form of both the address book and Checkout, where the fields sit under a `prefix`. */
export function AddressFields({ form, prefix = '', last }) {
  const field = (name, next) => ({
    form,
    name: prefix + name,
    kind: name,
    label: ADDRESS_LABELS[name],
    next: next && prefix + next,
  });
  return (
    <>
      <Field {...field('line1', 'line2')} hint="Rural? Start with the RAPID number on the gate." />
      <Field {...field('line2', 'suburb')} optional />
      <Field {...field('suburb', 'city')} hint="If there is neither, repeat the town." />
      <Field {...field('city', 'postcode')} />
      <Field {...field('postcode')} last={last} />
    </>
  );
}

export function AddressLabelField({ form, prefix = '', next }) {
  return (
    <Field
      form={form}
      name={`${prefix}label`}
      kind="words"
      label={ADDRESS_LABELS.label}
      hint="Like Yard, or the site’s name."
      next={next}
    />
  );
}
