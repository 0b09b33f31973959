import { useNavigation, useRoute } from '@react-navigation/native';
import { leaveSignIn } from '../../navigation/moves';
import { onceSaved } from '../../services/account/outcomes';
import { startSession } from '../../services/account/session';
import { useDraftForm } from '../forms/useDraftForm';

/** A form that ends in a session. `request(parsed)` resolves with `{ token, user }`. With a `name`, its typing is kept. */
export function useSignInForm({ name, schema, values, request }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const onSubmit = (parsed, { finish }) =>
    onceSaved(request(parsed), async (reply) => {
      finish();
      const { cartKept } = await startSession(reply);
      leaveSignIn(navigation, cartKept ? params?.then : undefined);
    });
  return useDraftForm({ name, schema, saved: { values }, onSubmit });
}
