// Builds the web app if it is stale. npm also runs this before packing, and when installing from a git URL.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ensureWebBuild } from './support/expo.js';
import { ensurePackages } from './support/install.js';
import { main, ROOT } from './support/run.js';

await main(async () => {
  if (!existsSync(join(ROOT, 'node_modules'))) await ensurePackages();
  await ensureWebBuild();
});
