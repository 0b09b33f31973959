import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { expoExport } from './expo.js';
import { filesUnder, inTemporaryFolder } from './run.js';

const PLATFORMS = ['android', 'ios', 'web'];
const TEST_CODE = /(^|\/)frontend\/testing\/|^\/?testing\/|\.test\.js$/;

/** Exports the release bundles, and checks by their source maps that no test code is in them. */
export const checkReleaseBundles = () =>
  inTemporaryFolder(async (folder) => {
    // Hermes' compiler has no build for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    await expoExport([...platforms, ...bytecode, '--source-maps', '--output-dir', folder]);

    const maps = (await filesUnder(folder)).filter((file) => file.endsWith('.map'));
    for (const platform of PLATFORMS) {
      const own = maps.filter((file) => basename(dirname(file)) === platform);
      const sources = (await Promise.all(own.map((file) => readFile(file, 'utf8')))).flatMap(
        (map) => JSON.parse(map).sources,
      );
      assert.ok(
        sources.some((source) => source.endsWith('src/services/api.js')),
        `The ${platform} bundle lacks the API client.`,
      );
      const leaked = sources.filter((source) => TEST_CODE.test(source));
      assert.ok(leaked.length === 0, `The ${platform} bundle holds test code: ${leaked.join(', ')}`);
      console.log(`${platform}: ${sources.length} modules, none of them the stand-in or a test.`);
    }
  });
