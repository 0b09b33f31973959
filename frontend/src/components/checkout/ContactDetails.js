import { contactSchema } from '#rules/schemas/order';
import { Field } from '../forms/Field';
import { Card, Section } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FoldedRow, useUnfolded } from './FoldedRow';

/** Who to ring about the order, folded until the buyer asks to edit it. */
export function ContactDetails({ form }) {
  const { contact } = form.values;
  const [unfolded, setUnfolded] = useUnfolded(!contactSchema.safeParse(contact).success);
  if (!unfolded) {
    const edit = { label: 'Edit', spoken: 'Edit your details', onPress: () => setUnfolded(true) };
    return (
      <FoldedRow icon="person-outline" action={edit}>
        <Column gap={null} grow accessible>
          <Text kind="strong">{[contact.name, contact.company].filter(Boolean).join(', ')}</Text>
          <Text kind="note" tone="muted">
            {`${contact.phone} · ${contact.email}`}
          </Text>
        </Column>
      </FoldedRow>
    );
  }
  return (
    <Section title="Your details">
      <Card>
        <Field form={form} name="contact.name" kind="name" label="Name" next="contact.company" />
        <Field
          form={form}
          name="contact.company"
          kind="company"
          label="Company"
          optional
          next="contact.phone"
        />
        <Field form={form} name="contact.phone" kind="phone" label="Phone" next="contact.email" />
        <Field form={form} name="contact.email" kind="email" label="Email" />
      </Card>
    </Section>
  );
}
