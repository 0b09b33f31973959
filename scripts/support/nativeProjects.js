import assert from 'node:assert/strict';
import { cp, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { expo } from './expo.js';
import { filesUnder, FRONTEND, inTemporaryFolder, ROOT } from './run.js';

const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, ...groups]) => groups);

function checkIos(plist, appDelegate) {
  // Without scenes, an app built with Xcode 27 stops at launch. With the manifest alone it stays black.
  assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  assert.doesNotMatch(appDelegate, /UIWindow\(frame:/);

  // App Store Connect wants a motion purpose because expo-location links Core Motion.
  const purposes = Object.fromEntries(matches(plist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g));
  assert.deepEqual(Object.keys(purposes).sort(), ['LocationWhenInUse', 'Motion']);
  assert.match(purposes.LocationWhenInUse, /sorts trade centres/);
  assert.match(purposes.Motion, /does not read/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
}

function checkAndroid(manifest) {
  const permissions = matches(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(.*)>/g)
    .filter(([, rest]) => !rest.includes('tools:node="remove"'))
    .map(([name]) => name);
  assert.deepEqual(permissions.sort(), ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

/** Generates the Xcode and Gradle projects, which needs neither tool, and checks what the stores require. */
export const checkNativeProjects = () =>
  inTemporaryFolder(async (folder) => {
    // In a copy, because prebuild rewrites package.json and any projects that are already there.
    for (const name of ['app.json', 'package.json', 'assets'])
      await cp(join(FRONTEND, name), join(folder, name), { recursive: true });
    await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
    await expo(['prebuild', folder, '--no-install']);

    const files = await filesUnder(folder);
    const read = (...ending) =>
      readFile(
        files.find((file) => file.endsWith(join(...ending))),
        'utf8',
      );
    checkIos(await read('Info.plist'), await read('AppDelegate.swift'));
    checkAndroid(await read('main', 'AndroidManifest.xml'));
    console.log('ios and android: scenes, purpose strings and permissions are as the stores require.');
  });
