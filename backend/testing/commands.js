import assert from 'node:assert/strict';
import { runCommand } from './processes.js';

export async function succeeds(env, ...args) {
  const { code, output } = await runCommand(env, ...args);
  assert.equal(code, 0, output);
  return output;
}

export async function fails(env, args, message) {
  const { code, output } = await runCommand(env, ...args);
  assert.equal(code, 1, output);
  assert.match(output, message);
}
