// Brings a checkout up to date, doing only what is missing or stale.
// It runs before any package is installed, so it imports none at the top.
import {ensureBuild} from './lib/build.js';
import {ensurePackages} from './lib/packages.js';

const STEPS = {
  packages: ensurePackages,
  build: ensureBuild,
  browser: async () => (await import('./lib/browser.js')).ensureBrowser(),
};

for (const step of process.argv.slice(2)) {
  await STEPS[step]();
}
