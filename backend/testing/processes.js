// The command line in real child processes, which tests can signal and kill.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Starts a command. `ended` resolves with `{ code, signal, output }`. */
export function startCommand(env, args, { cli = CLI, cwd } = {}) {
  const child = spawn(process.execPath, [cli, ...args], { cwd, env: { ...process.env, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => child.emit('output', (output += text)));
  }
  const ended = once(child, 'close').then(([code, signal]) => ({ code, signal, output }));
  return {
    ended,
    output: () => output,
    signal: (name) => (child.kill(name), ended),
    /** Resolves once the output matches, and rejects if the command ends first. */
    prints: (pattern) =>
      new Promise((resolve, reject) => {
        const check = () => pattern.test(output) && resolve();
        child.on('output', check);
        check();
        ended.then(() => reject(new Error(`"${args.join(' ')}" ended early:\n${output}`)), reject);
      }),
  };
}

export const runCommand = (env, ...args) => startCommand(env, args).ended;

/** Starts a server and waits until it is listening. */
export async function serveWith(env, { command = 'serve', ready = /Serving at \S+\n/, ...options } = {}) {
  const server = startCommand(env, [command], options);
  await server.prints(ready);
  return { ...server, url: server.output().match(/http:\/\/\S+/)[0] };
}
