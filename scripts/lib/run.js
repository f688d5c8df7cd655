import {spawnSync} from 'node:child_process';

/**
 * Runs a shell command under a heading, and stops this script if it fails.
 * Everything goes to stderr, which leaves the output of `npm pack` readable.
 */
export const run = (heading, command) => {
  console.error(`\n→ ${heading}`);
  const {status} = spawnSync(command, {shell: true, stdio: ['ignore', 2, 2]});
  if (status !== 0) {
    console.error(`\nThis failed: ${command}`);
    process.exit(status ?? 1);
  }
};
