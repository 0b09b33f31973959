import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '#rules/limits';
import { ENQUIRY_TOPICS, enquirySchema } from '#rules/schemas/order';
import { groupThousands } from '#rules/text';
import { CentreDirectory } from '../../components/centres/CentreDirectory';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { SPACE } from '../../constants/theme';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { sendEnquiry } from '../../services/account/account';

const VIEWS = [
  { value: 'message', label: 'Write to us', icon: 'chatbubble-outline' },
  { value: 'centres', label: 'Centres and hours', icon: 'storefront-outline' },
];
const TOPICS = ENQUIRY_TOPICS.map((value) => ({
  value,
  label: value.replace(/^./, (first) => first.toUpperCase()),
}));

function Contact({ orderNumber = '' }) {
  // Each order has its own draft, so words about one are never sent against another.
  const name = orderNumber ? `enquiry/${orderNumber}` : 'enquiry';
  const form = useEditForm({
    name,
    schema: enquirySchema,
    toValues: () => ({ topic: 'order', orderNumber, message: '' }),
    save: (enquiry) => sendEnquiry(name, enquiry),
    done: 'Message sent. We will be in touch.',
  });
  const [view, setView] = useState('message');
  const message = (
    <FormPage form={form} action="Send message">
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
  return (
    <>
      <View style={styles.views}>
        <ChipGroup label="How to reach us" fill options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'message' ? message : <CentreDirectory />}
    </>
  );
}

export function ContactScreen({ route }) {
  const orderNumber = route.params?.orderNumber;
  return (
    <SignedInOnly title="Contact us">
      {() => <Contact key={orderNumber} orderNumber={orderNumber} />}
    </SignedInOnly>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md } });
