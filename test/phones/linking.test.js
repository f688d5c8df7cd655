import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {scratchFolder} from '../support/storage.js';
import {APP, PACKAGES, readAppFile, runTool} from './support.js';

const NATIVE_LIBRARIES = Object.keys(
  JSON.parse(readAppFile('package.json')).dependencies,
).filter(name => existsSync(join(PACKAGES, name, 'android')));

const autolink = async (...args) =>
  JSON.parse(await runTool('expo/bin/autolinking', [...args, '--json']));

const findLinked = async platform => {
  const {modules} = await autolink(
    'resolve',
    '-p',
    platform === 'ios' ? 'apple' : platform,
  );
  const {dependencies} = await autolink('react-native-config', '-p', platform);
  return [
    ...modules.map(({packageName}) => packageName),
    ...Object.keys(dependencies),
  ];
};

const permissionsIn = xml =>
  [...xml.matchAll(/<uses-permission[^>]*name="([^"]+)"/g)].map(
    ([, name]) => name,
  );

const linked = {
  ios: await findLinked('ios'),
  android: await findLinked('android'),
};

for (const platform of Object.keys(linked)) {
  test(`every native library is linked on ${platform}`, () => {
    assert.ok(NATIVE_LIBRARIES.includes('@notifee/react-native'));
    assert.deepEqual(
      NATIVE_LIBRARIES.filter(name => !linked[platform].includes(name)),
      [],
    );
  });

  test(`React Native generates the libraries' native interfaces for ${platform}`, async () => {
    const folder = scratchFolder();
    await runTool('react-native/scripts/generate-codegen-artifacts.js', [
      `--path=${APP}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${folder}`,
    ]);
    assert.match(readdirSync(folder, {recursive: true}).join(), /rnscreens/);
  });
}

test('no native library is installed twice', async () => {
  assert.deepEqual((await autolink('verify')).duplicates, []);
});

test("React Native's command line finds both projects", async () => {
  const {project} = JSON.parse(
    await runTool('react-native/cli.js', ['config']),
  );
  assert.equal(project.android.applicationId, 'app.sunup');
  assert.equal(project.android.mainActivity, '.MainActivity');
  assert.match(project.ios.xcodeProject.name, /^Sunup\./);
});

test('each Android permission in the source of a library is kept or removed on purpose', () => {
  const decided = permissionsIn(
    readAppFile('android/app/src/main/AndroidManifest.xml'),
  );
  const wanted = linked.android
    .map(name => join(PACKAGES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(file => permissionsIn(readFileSync(file, 'utf8')));
  assert.ok(wanted.includes('android.permission.INTERNET'));
  assert.deepEqual(
    wanted.filter(name => !decided.includes(name)),
    [],
  );
});
