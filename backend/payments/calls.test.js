import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callProcessor, stopProcessorCalls } from './calls.js';

function hungCall() {
  const logged = [];
  const store = { memory: new Map(), log: { error: ({ err }) => logged.push(err.message) } };
  let signal;
  const processor = { refund: (request) => new Promise(() => (signal = request.signal)) };
  const answer = callProcessor(store, processor, 'refund', { reference: 'C1' });
  return { store, answer, signal, logged };
}

test('a call is given up after 10 seconds, even if the module ignores its signal', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { answer, signal, logged } = hungCall();
  t.mock.timers.tick(9999);
  assert.equal(signal.aborted, false);
  t.mock.timers.tick(1);
  assert.deepEqual([signal.aborted, await answer], [true, null]);
  assert.deepEqual(logged, ['It did not answer within 10 seconds.']);
});

test('shutdown gives a call up at once', async () => {
  const { store, answer, signal } = hungCall();
  await stopProcessorCalls(store);
  assert.deepEqual([signal.aborted, await answer], [true, null]);
});
