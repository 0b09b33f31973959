// Every call to a card processor goes through here, so that none can hang the server or be taken on trust.
import * as z from 'zod';
import { remembered } from '../core/store.js';
import { MINUTE, SECOND } from '../core/time.js';
import { usesTestForm } from './processor.js';

const TIME_LIMIT = 10 * SECOND;
const LONGEST_PAUSE = 15 * MINUTE;

const pageUrl = z.union(
  [
    z.url({ protocol: /^https$/ }),
    z.url({ protocol: /^http$/, hostname: /^(localhost|127(\.\d+){3}|\[::1\])$/ }),
  ],
  'The page must be on HTTPS',
);
const testForm = z.object({ providerRef: z.string().nullish() });
const hostedPage = testForm.extend({ url: pageUrl });
const outcome = z.discriminatedUnion('state', [
  z.object({ state: z.literal('paid'), amountCents: z.int().nonnegative() }),
  z.object({ state: z.enum(['open', 'declined', 'closed']) }),
]);

function readAnswer(processor, method, answer) {
  const shape = { open: usesTestForm(processor) ? testForm : hostedPage, outcome }[method];
  if (!shape) return {};
  const { data, error } = shape.safeParse(answer);
  if (error) throw new Error(`Its answer cannot be used. ${z.prettifyError(error)}`);
  return data;
}

const activity = (store) =>
  remembered(store, 'processor calls', () => ({ calls: new Set(), jobs: new Map(), stopped: false }));

/** Gives the processor's answer, or null if it failed or took too long, which is logged. */
export async function callProcessor(store, processor, method, request) {
  const { calls, stopped } = activity(store);
  if (stopped) return null;
  const call = new AbortController();
  const { signal } = call;
  const timer = setTimeout(() => call.abort(new Error('It did not answer within 10 seconds.')), TIME_LIMIT);
  // A module may ignore the signal, so the wait ends here too.
  const answered = new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    Promise.resolve(processor[method]({ ...request, signal })).then(resolve, reject);
  });
  calls.add(call);
  try {
    return readAnswer(processor, method, await answered);
  } catch (err) {
    store.log.error({ err, charge: request.reference }, `The card processor's ${method} was left unfinished`);
    return null;
  } finally {
    clearTimeout(timer);
    calls.delete(call);
  }
}

/** Starts `work` on a charge or refund, or joins the work that this process is already doing on it. */
export function jobFor(store, reference, work) {
  const { jobs } = activity(store);
  if (!jobs.has(reference)) {
    const job = work()
      .catch((err) => store.log.error({ err, reference }, 'A payment could not be brought up to date'))
      .finally(() => jobs.delete(reference));
    jobs.set(reference, job);
  }
  return jobs.get(reference);
}

/** The same, for news that work already under way may have missed. */
export async function freshJobFor(store, reference, work) {
  await activity(store).jobs.get(reference);
  return jobFor(store, reference, work);
}

/** Gives up the calls under way, for shutdown. The next start makes them again. */
export async function stopProcessorCalls(store) {
  const { calls, jobs } = Object.assign(activity(store), { stopped: true });
  for (const call of calls) call.abort(new Error('The server is stopping.'));
  await Promise.all(jobs.values());
}

/** When to call again about something that began at `since`: the older it is, the longer the pause. */
export const nextCallAt = (now, since) => now + Math.min(Math.round((now - since) / 10), LONGEST_PAUSE);
