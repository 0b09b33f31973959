import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs realServer.mjs for the length of a test file, and gives its staff actions as async functions. */
export function setUpRealServer() {
  let child;
  beforeAll(() => {
    child = fork(require.resolve('./realServer.mjs'));
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  async function ask(action, ...args) {
    child.send({ action, args });
    const [{ result, failure }] = await once(child, 'message');
    if (failure) throw new Error(failure);
    return result;
  }
  return new Proxy({}, { get: (_, action) => ask.bind(null, action) });
}
