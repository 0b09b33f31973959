import { LIMITS } from '#rules/limits';
import { ENQUIRY_TOPICS, enquirySchema } from '#rules/schemas/order';
import { groupThousands } from '#rules/text';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Card, RowsCard } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { MenuRow } from '../../components/ui/MenuRow';
import { useEditForm } from '../../hooks/useEditForm';
import { sendEnquiry } from '../../services/account';

const FORM = 'enquiry';
const TOPICS = ENQUIRY_TOPICS.map((value) => ({
  value,
  label: value.replace(/^./, (first) => first.toUpperCase()),
}));

function Contact({ navigation, route }) {
  const form = useEditForm({
    name: FORM,
    schema: enquirySchema,
    toValues: () => ({ topic: 'order', orderNumber: route.params?.orderNumber ?? '', message: '' }),
    save: (enquiry) => sendEnquiry(FORM, enquiry),
    done: 'Message sent. We will be in touch.',
  });
  return (
    <FormPage form={form} action="Send message">
      <RowsCard>
        <MenuRow
          icon="storefront-outline"
          tone="moving"
          title="Trade centres"
          note="Hours, addresses and phone numbers"
          onPress={() => navigation.navigate('Centres')}
        />
      </RowsCard>
      <Card title="Send us a message">
        <ChipGroup
          label="Topic"
          options={TOPICS}
          value={form.values.topic}
          onChange={(topic) => form.setValue('topic', topic)}
        />
        <Field form={form} name="orderNumber" kind="reference" label="Order number" optional next="message" />
        <Field
          form={form}
          name="message"
          kind="paragraph"
          label="Message"
          hint={`${LIMITS.messageMin} to ${groupThousands(LIMITS.messageMax)} characters.`}
        />
      </Card>
    </FormPage>
  );
}

export function ContactScreen(props) {
  return <SignedInOnly title="Contact us">{() => <Contact {...props} />}</SignedInOnly>;
}
