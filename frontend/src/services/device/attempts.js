// Writes that must happen once, however often the reply is lost: orders, new addresses and enquiries.
import { omit } from 'es-toolkit/object/omit';
import { randomUUID } from 'expo-crypto';
import { deviceStore } from './deviceStorage';

export const attempts = deviceStore('attempts');

export const unansweredAttempt = (name) => attempts.getState().unanswered[name];

export const ORDER_ATTEMPT = 'order';

export const unansweredOrder = () => unansweredAttempt(ORDER_ATTEMPT);

export const noteAttempt = (name, attempt) =>
  attempts.setState(({ unanswered }) => ({ unanswered: { ...unanswered, [name]: attempt } }));

export const forgetAttempt = (name) =>
  attempts.setState(({ unanswered }) => ({ unanswered: omit(unanswered, [name]) }));

/**
 * Saves the body with a new idempotency key, then sends it. If an earlier attempt of this name got no
 * answer, that one is sent again unchanged instead. `onReply(reply)` runs before the attempt is
 * forgotten, so a crash in between repeats the request and not the purchase.
 */
export async function sendOnce(name, body, send, onReply = (reply) => reply) {
  const earlier = unansweredAttempt(name);
  const attempt = earlier ?? { key: randomUUID(), body };
  noteAttempt(name, attempt);
  try {
    await attempts.save();
  } catch {
    if (!earlier) forgetAttempt(name);
    throw new Error('Nothing was sent, because this phone’s storage is full. Free some space and try again.');
  }
  try {
    const result = await onReply(await send(attempt.body, attempt.key));
    forgetAttempt(name);
    return result;
  } catch (error) {
    // A 401 or 429 is given before the key is looked at, so it says nothing about an earlier send.
    if (error.refused && !(earlier && [401, 429].includes(error.status))) forgetAttempt(name);
    throw error;
  }
}
