// A write that got no reply may have happened. Every account write comes through here to find out.
import { randomUUID } from 'expo-crypto';
import { forgetAttempt, noteAttempt, unansweredAttempt } from '../device/attempts';
import { ApiError, Unconfirmed } from '../network/ApiError';
import { session } from './session';

const doubt = (name) => `doubt/${name}`;
const owner = () => session.getState().ownerId;

/** The `changes` of each try under this name whose outcome is not known. They outlive a restart. */
export const triesInDoubt = (name) => unansweredAttempt(doubt(name))?.body.tries ?? [];

export const isInDoubt = (name) => triesInDoubt(name).length > 0;

export const forgetDoubt = (name) => forgetAttempt(doubt(name));

/**
 * Sends a write that is safe to repeat. If no reply comes, `learn()` asks the server whether it happened,
 * and gives what the reply would have been, or nothing. It is also asked when a retry is refused, since
 * a used code or a taken email may be the first try's own doing.
 *
 * Until the outcome is known the failure is `Unconfirmed`. `changes` is stored, so it holds no secret.
 */
export async function sendAndConfirm(name, { send, learn, changes = {} }) {
  const [key, sender, earlier] = [randomUUID(), owner(), triesInDoubt(name)];
  noteAttempt(doubt(name), { key, body: { tries: [...earlier, changes] } });
  const isLatest = () => unansweredAttempt(doubt(name))?.key === key;
  const settle = (outcome) => {
    if (isLatest()) forgetDoubt(name);
    return outcome;
  };

  let failure;
  try {
    return settle(await send());
  } catch (error) {
    failure = error;
  }
  const isCertain = !(failure instanceof ApiError) || (failure.refused && earlier.length === 0);
  if (isCertain || owner() !== sender) throw settle(failure);

  // Asking can count as a wrong password, so it stops once the server has answered.
  let answered = false;
  async function ask() {
    try {
      const reply = await learn();
      answered = true;
      return reply || false;
    } catch (error) {
      answered = error.refused;
      return error.status === 422 ? false : undefined;
    }
  }
  const reply = await ask();
  if (reply) return settle(reply);
  if (reply === false && failure.refused) throw settle(failure);
  // "Not so far" is not "no": the request may still be on its way.
  throw new Unconfirmed(failure, async () => {
    const late = !answered && isLatest() && (await ask());
    return late && isLatest() && settle(late);
  });
}

/** Runs `next(reply)` when a write is known to have happened: now, or when its `findOut` says so. */
export async function onceSaved(write, next) {
  const carryOn = async (reply) => {
    await next(reply);
    return reply;
  };
  return write.then(carryOn, (error) => {
    const { findOut } = error;
    if (findOut) error.findOut = () => findOut().then((reply) => reply && carryOn(reply));
    throw error;
  });
}
