import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';

export const APP = join(import.meta.dirname, '../../app');
export const PACKAGES = join(APP, '../node_modules');

export const readAppFile = path => readFileSync(join(APP, path), 'utf8');

/** Runs a package's script from the app's folder, and gives what it printed. */
export const runTool = async (script, args, env) => {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [join(PACKAGES, script), ...args],
    {cwd: APP, env: {...process.env, EXPO_NO_TELEMETRY: '1', ...env}},
  );
  return stdout;
};
