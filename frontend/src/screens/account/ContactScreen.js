import { capitalize } from 'es-toolkit/string/capitalize';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '#rules/limits';
import { ENQUIRY_TOPICS, enquirySchema } from '#rules/schemas/order';
import { groupThousands } from '#rules/text';
import { Enquiries } from '../../components/account/Enquiries';
import { CentreDirectory } from '../../components/centres/CentreDirectory';
import { Field } from '../../components/forms/Field';
import { FormPage } from '../../components/forms/FormPage';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { SPACE } from '../../constants/theme';
import { useEnquiries } from '../../hooks/account/useEnquiries';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { sendEnquiry } from '../../services/account/account';
import { rereadEnquiries } from '../../services/cache/queries';

const viewsWith = (replies) => [
  { value: 'message', label: 'Write to us' },
  { value: 'replies', label: replies > 0 ? `Replies (${replies})` : 'Replies' },
  { value: 'centres', label: 'Centres' },
];
const TOPICS = ENQUIRY_TOPICS.map((value) => ({ value, label: capitalize(value) }));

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
  const { query, replyCount } = useEnquiries();
  function open(next) {
    setView(next);
    if (next === 'replies') rereadEnquiries();
  }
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
        <ChipGroup
          label="How to reach us"
          fill
          options={viewsWith(replyCount)}
          value={view}
          onChange={open}
        />
      </View>
      {view === 'message' && message}
      {view === 'replies' && <Enquiries query={query} onWrite={() => open('message')} />}
      {view === 'centres' && <CentreDirectory />}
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
