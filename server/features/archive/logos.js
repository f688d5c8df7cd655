import {readFile, realpath, stat} from 'node:fs/promises';
import {join, resolve, sep} from 'node:path';
import {MAX_IMAGE_BYTES} from '../../../domain/fields.js';
import {invalid} from '../../platform/errors.js';
import {encodeImage, imageTooLarge} from '../../platform/images.js';
import {quoted} from './table.js';

/** The encoded image at `path`, which must lie within the real path `folder`. */
export const readLogo = async (folder, path) => {
  const refusePath = () => {
    throw invalid(`${quoted(path)} isn't a file within the CSV file's folder.`);
  };
  // Links are followed first, so that none can lead out of the folder.
  const file = await realpath(
    resolve(folder, path.replaceAll('\\', '/')),
  ).catch(refusePath);
  const facts = await stat(file);
  if (!file.startsWith(join(folder, sep)) || !facts.isFile()) {
    refusePath();
  }
  if (facts.size > MAX_IMAGE_BYTES) {
    throw imageTooLarge();
  }
  return encodeImage(await readFile(file), {fit: 'contain'});
};
