import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {before, describe, test} from 'node:test';
import {scratchFolder} from '../support/storage.js';
import {APP, PACKAGES, runTool} from './support.js';

const SERVER_URL = 'https://board.example.com';
const MAX_BYTECODE_BYTES = 4_500_000;
const HERMESC = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

const bundleRelease = async (platform, serverUrl) => {
  const file = join(scratchFolder(), 'main.jsbundle');
  await runTool(
    'react-native/cli.js',
    [
      'bundle',
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--platform=${platform}`,
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    {SUNUP_SERVER_URL: serverUrl},
  );
  return file;
};

for (const platform of ['ios', 'android']) {
  describe(`the release bundle for ${platform}`, () => {
    let file;
    before(async () => {
      file = await bundleRelease(platform, SERVER_URL);
    });

    test('talks to the server that the build setting names', () => {
      const code = readFileSync(file, 'utf8');
      assert.ok(code.includes(`SERVER_URL = "${SERVER_URL}"`));
      assert.ok(!code.includes('127.0.0.1:4000'));
    });

    test('holds nothing from dev/, test/, server/ or the browser build', () => {
      const ours = JSON.parse(readFileSync(`${file}.map`))
        .sources.filter(path => !path.includes('node_modules'))
        .map(path => relative(join(APP, '..'), path));
      assert.ok(ours.includes(join('app', 'App.js')));
      assert.deepEqual(
        ours.filter(path =>
          /^(dev|test|server|app.web)\b|\.web\.js$/.test(path),
        ),
        [],
      );
    });

    test(
      'compiles with Hermes to at most 4.5 MB',
      {skip: !HERMESC && 'Hermes has no compiler for this processor'},
      t => {
        const hermesc = join(PACKAGES, 'hermes-compiler/hermesc', HERMESC);
        const bytecode = `${file}.hbc`;
        execFileSync(hermesc, [
          '-emit-binary',
          '-O',
          '-w',
          '-output-source-map',
          '-out',
          bytecode,
          file,
        ]);
        const {size} = statSync(bytecode);
        t.diagnostic(`${size} bytes`);
        assert.ok(size <= MAX_BYTECODE_BYTES, `It is ${size} bytes.`);
      },
    );
  });
}

test('a release build stops without an https:// server address', async () => {
  for (const serverUrl of ['', 'http://board.example.com']) {
    await assert.rejects(
      bundleRelease('android', serverUrl),
      /SUNUP_SERVER_URL must be/,
    );
  }
});
