import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';

const SUNUP = join(import.meta.dirname, '../../server/cli/sunup.js');

/**
 * Starts `sunup ...args` with only the settings in `env`. `output` grows as it
 * prints; `ended` gives `{code, stdout, stderr}`.
 */
export const spawnSunup = (args, env = {}, program = SUNUP) => {
  const child = spawn(process.execPath, [program, ...args], {
    env: {PATH: process.env.PATH, ...env},
  });
  const output = {stdout: '', stderr: ''};
  for (const stream of Object.keys(output)) {
    child[stream].setEncoding('utf8').on('data', text => {
      output[stream] += text;
    });
  }
  const ended = once(child, 'close').then(([code]) => ({code, ...output}));
  return {child, output, ended};
};

export const runSunup = (...command) => spawnSunup(...command).ended;
