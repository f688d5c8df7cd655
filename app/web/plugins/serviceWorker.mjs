import {hash} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';

/** Emits the worker at a fixed address, headed by the list of files it keeps. */
export const serviceWorker = sourceFile => ({
  name: 'sunup:service-worker',
  enforce: 'post',
  async generateBundle(options, bundle) {
    const files = [
      ...Object.keys(bundle).filter(name => name !== 'index.html'),
      ...(await readdir(this.environment.config.publicDir)),
    ].sort();
    const build = {id: hash('sha1', files.join()), files};
    this.emitFile({
      type: 'asset',
      fileName: 'worker.js',
      source: `const BUILD = ${JSON.stringify(build)};\n${await readFile(sourceFile)}`,
    });
  },
});
