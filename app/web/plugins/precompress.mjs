import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';

const ENCODINGS = {br: promisify(brotliCompress), gz: promisify(gzip)};

const compress = async file => {
  const bytes = await readFile(file);
  for (const [extension, encode] of Object.entries(ENCODINGS)) {
    await writeFile(`${file}.${extension}`, await encode(bytes));
  }
};

/** Writes a Brotli and a gzip copy of each text file, for the server to send. */
export const precompress = () => ({
  name: 'sunup:precompress',
  writeBundle: ({dir}, bundle) =>
    Promise.all(
      Object.keys(bundle)
        .filter(name => /\.(css|html|js)$/.test(name))
        .map(name => compress(join(dir, name))),
    ),
});
