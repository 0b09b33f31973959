// Whether our server can be reached, judged by our own requests.
import { createStore } from 'zustand';
import { Abandoned } from './ApiError';

const SLOW_AFTER_MS = 3000;

/**
 * `slow` means a request is overdue: saved information is labelled, but nothing is disabled yet.
 * `ourFault` means that we are not online because the server answers with errors; the phone's signal is fine.
 */
export const connection = createStore(() => ({ online: true, slow: false, ourFault: false }));

let started = 0;
let newestAnswered = 0;
let waiting = 0;

/** Offline, or slow with the overdue request abandoned: only another request can show that the trouble is over. */
export function needsProbing() {
  const { online, slow } = connection.getState();
  return !online || (slow && waiting === 0);
}

export const markOffline = ({ ourFault = false } = {}) =>
  connection.setState({ online: false, slow: false, ourFault });

/** Runs a request and records what its outcome says about the connection. */
export async function watchRequest(send) {
  const number = ++started;
  // Silence means nothing once a later request has been answered.
  const isNews = () => number > newestAnswered;
  const answered = () => {
    newestAnswered = Math.max(newestAnswered, number);
    connection.setState(connection.getInitialState());
  };
  const overdue = setTimeout(() => isNews() && connection.setState({ slow: true }), SLOW_AFTER_MS);
  waiting++;
  try {
    const reply = await send();
    answered();
    return reply;
  } catch (error) {
    if (error instanceof Abandoned) throw error;
    if (error.refused) answered();
    else if (error.status >= 500) markOffline({ ourFault: true });
    else if (isNews()) markOffline();
    throw error;
  } finally {
    waiting--;
    clearTimeout(overdue);
  }
}
