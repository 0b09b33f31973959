import { formatPhone } from '#rules/phone';
import { profileSchema } from '#rules/schemas/account';
import { AddressBook } from '../../components/account/AddressBook';
import { FormPage } from '../../components/forms/FormPage';
import { PROFILE_LABELS, ProfileFields } from '../../components/forms/ProfileFields';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Card, Section } from '../../components/ui/Card';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { updateProfile } from '../../services/account/account';

const FORM = 'details';
const toValues = (me) => ({ name: me.name, phone: formatPhone(me.phone), company: me.company ?? '' });

function EditDetails({ me }) {
  const form = useEditForm({
    name: FORM,
    schema: profileSchema,
    record: me,
    toValues,
    save: (_, { changes, revision }) => updateProfile(FORM, { ...changes, revision }),
    done: 'Details saved',
  });
  return (
    <FormPage form={form} labels={PROFILE_LABELS}>
      <Section title="About you">
        <Card>
          <ProfileFields form={form} />
        </Card>
      </Section>
      <Section title="Addresses">
        <AddressBook addresses={me.addresses} />
      </Section>
    </FormPage>
  );
}

export function EditDetailsScreen() {
  return <SignedInOnly title="Edit Details">{(me) => <EditDetails me={me} />}</SignedInOnly>;
}
