import { useNavigation, useRoute } from '@react-navigation/native';
import { leaveSignIn } from '../navigation/moves';
import { startSession } from '../services/session';
import { useDraftForm } from './useDraftForm';

/** A form that ends in a session. `request(parsed)` resolves with `{ token, user }`. */
export function useSignInForm({ schema, values, request }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  async function onSubmit(parsed, { finish }) {
    const reply = await request(parsed);
    finish();
    const { cartKept } = await startSession(reply);
    leaveSignIn(navigation, cartKept ? params?.then : undefined);
  }
  return useDraftForm({ schema, saved: { values }, onSubmit });
}
