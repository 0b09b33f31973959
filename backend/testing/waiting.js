import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

export const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, at) => call(at)));

/** Waits for something that another process does in its own time, and returns it. */
export async function eventually(what, condition) {
  const giveUpAt = performance.now() + PATIENCE_MS;
  for (;;) {
    const result = await condition();
    if (result) return result;
    assert.ok(performance.now() < giveUpAt, `Gave up waiting until ${what}.`);
    await sleep(2);
  }
}
