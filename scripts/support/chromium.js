import { canInstallDebianPackages, installDebianPackage } from './install.js';
import { findProgram, tool } from './run.js';

/** The CHROMIUM_PATH setting, or a Chromium on PATH. Given undefined, Playwright uses its own. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => findProgram(name)).find(Boolean);

export async function ensureChromium() {
  if (findChromium()) return;
  if (canInstallDebianPackages()) await installDebianPackage('chromium');
  else await tool(['playwright', 'install', 'chromium']);
}
