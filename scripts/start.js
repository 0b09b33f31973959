// npm start: installs and builds what is missing, then runs the demo. Arguments go to `demo`.
import { ensureWebBuild } from './support/expo.js';
import { ensurePackages } from './support/install.js';
import { main } from './support/run.js';

await main(async () => {
  await ensurePackages();
  await ensureWebBuild();
  // In this same process, so that a signal sent to it reaches the server.
  process.argv.splice(2, 0, 'demo');
  await import('../backend/cli.js');
});
