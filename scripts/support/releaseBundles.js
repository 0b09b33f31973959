import assert from 'node:assert/strict';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expo } from './expo.js';
import { filesUnder, inTemporaryFolder } from './run.js';

const SERVER = 'https://shop.example.com';
const TEST_CODE = /(^|\/)frontend\/testing\/|^\/?testing\/|\.test\.js$/;

/** `export:embed` is the command that Xcode and Gradle run. */
async function checkRefusal(folder, platform, address) {
  const logFile = join(folder, `${platform}.log`);
  const log = await open(logFile, 'w');
  const bundling = expo(
    ['export:embed', '--platform', platform, '--dev', 'false', '--bundle-output', join(folder, 'refused.js')],
    { env: { EXPO_PUBLIC_SERVER_URL: address }, stdio: ['ignore', log.fd, log.fd] },
  ).finally(() => log.close());
  await assert.rejects(bundling, Error, `A release for ${platform} was made with the address "${address}".`);
  assert.match(await readFile(logFile, 'utf8'), /needs an https:\/\/ address as EXPO_PUBLIC_SERVER_URL/);
  console.log(`${platform}: a release with the address "${address}" is refused.`);
}

async function checkBundle(folder, platform, address) {
  const output = join(folder, platform);
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await expo(['export', '--platform', platform, ...bytecode, '--source-maps', '--output-dir', output], {
    env: { EXPO_PUBLIC_SERVER_URL: address },
  });

  const files = await filesUnder(output);
  const read = (kind) => Promise.all(files.filter((file) => kind.test(file)).map((file) => readFile(file)));
  const sources = (await read(/\.map$/)).flatMap((map) => JSON.parse(map).sources);
  assert.ok(
    sources.some((source) => source.endsWith('src/services/api.js')),
    `The ${platform} bundle lacks the API client.`,
  );
  assert.ok(
    !address || (await read(/\.(js|hbc)$/)).some((code) => code.includes(address)),
    `The ${platform} bundle lacks the server's address.`,
  );
  const leaked = sources.filter((source) => TEST_CODE.test(source));
  assert.ok(leaked.length === 0, `The ${platform} bundle holds test code: ${leaked.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none of them the stand-in or a test.`);
}

/** Exports the release bundles. None may hold test code, and a phone's must have an HTTPS address. */
export const checkReleaseBundles = () =>
  inTemporaryFolder(async (folder) => {
    await checkRefusal(folder, 'android', '');
    await checkRefusal(folder, 'ios', 'http://shop.example.com');
    await checkBundle(folder, 'android', SERVER);
    await checkBundle(folder, 'ios', SERVER);
    await checkBundle(folder, 'web');
  });
