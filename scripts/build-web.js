import { ensureWebBuild } from './support/expo.js';
import { main } from './support/run.js';

await main(ensureWebBuild);
