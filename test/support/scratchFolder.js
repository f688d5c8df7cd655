import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const folders = [];
process.once('exit', () =>
  folders.forEach(folder => rmSync(folder, {recursive: true, force: true})),
);

/** An empty folder that goes when this process ends. */
export const scratchFolder = () => {
  folders.push(mkdtempSync(join(tmpdir(), 'sunup-')));
  return folders.at(-1);
};
