import { forgetIdleSessions } from '../accounts/sessions.js';
import { keepCatalogueCurrent } from '../catalogue/snapshot.js';
import { forgetOldAttempts } from '../core/attempts.js';
import { emptyLog } from '../core/database/log.js';
import { HOUR, MINUTE, SECOND } from '../core/time.js';
import { startReconciling } from '../orders/card/reconcile.js';
import { forgetOldPaymentSessions } from '../orders/card/sessions.js';
import { expireUnpaidOrders } from '../orders/expiry.js';
import { forgetOldDepartures } from '../stock/departures.js';

// Each is safe to run in several processes at once.
const CHORES = [
  [keepCatalogueCurrent, SECOND / 4],
  [expireUnpaidOrders, SECOND],
  [startReconciling, 3 * SECOND],
  [emptyLog, 10 * SECOND],
  [forgetOldAttempts, MINUTE],
  [forgetIdleSessions, HOUR],
  [forgetOldPaymentSessions, HOUR],
  [forgetOldDepartures, HOUR],
];

/** Runs each chore now and then at its interval. Gives a function that stops them and waits for any under way. */
export function startChores(store) {
  const stops = CHORES.map(([chore, interval]) => {
    let running;
    let failing = false;
    const attempt = async () => {
      try {
        await chore(store);
        failing = false;
      } catch (err) {
        // One line for an outage, not one a second.
        if (!failing) store.log.error({ err }, `${chore.name} failed, and will be tried again`);
        failing = true;
      }
    };
    const run = () => (running ??= attempt().finally(() => (running = null)));
    const timer = setInterval(run, interval).unref();
    run();
    return () => {
      clearInterval(timer);
      return running;
    };
  });
  return () => Promise.all(stops.map((stop) => stop()));
}
