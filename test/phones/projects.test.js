import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {test} from 'node:test';
import plist from '@expo/plist';
import xcode from 'xcode';
import {APP, readAppFile} from './support.js';

const MAIN = 'android/app/src/main';
const XCODE_PROJECT = 'ios/Sunup.xcodeproj/project.pbxproj';
const RELATIVE_PATH = /['"](\.\.\/[^'"]+)['"]/g;

const readPlist = name => plist.default.parse(readAppFile(`ios/Sunup/${name}`));
const filesIn = folder =>
  readdirSync(join(APP, folder), {recursive: true}).map(name =>
    join(folder, name),
  );
const findAll = (file, pattern) =>
  [...readAppFile(file).matchAll(pattern)].map(([, found]) => found);

const assertPathsExist = (file, pattern, base = dirname(file)) => {
  const paths = findAll(file, pattern);
  assert.notDeepEqual(paths, [], file);
  assert.deepEqual(
    paths.filter(path => !existsSync(join(APP, base, path))),
    [],
  );
};

test('each path that a build file names exists', () => {
  for (const file of [
    'android/settings.gradle',
    'android/build.gradle',
    'android/app/build.gradle',
    'ios/Podfile',
  ]) {
    assertPathsExist(file, RELATIVE_PATH);
  }
  assertPathsExist(XCODE_PROJECT, RELATIVE_PATH, 'ios');
  for (const set of ['AppIcon.appiconset', 'LaunchMark.imageset']) {
    assertPathsExist(
      `ios/Sunup/Images.xcassets/${set}/Contents.json`,
      /"filename" ?: "(.+)"/g,
    );
  }
});

test('each resource that the Android project names exists', () => {
  const files = filesIn(`${MAIN}/res`);
  const sources = [
    `${MAIN}/AndroidManifest.xml`,
    ...files.filter(file => file.endsWith('.xml')),
  ];
  const defined = [
    ...files.map(file => file.match(/(\w+)\.\w+$/)?.[1]),
    ...sources.flatMap(file =>
      findAll(file, /<(?:color|string|style) name="(\w+)"/g),
    ),
  ];
  const named = sources.flatMap(file => findAll(file, /@\w+\/(?!abc_)(\w+)/g));
  assert.ok(named.includes('ic_launcher'));
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});

test('iOS copies and registers each font, and ships its privacy manifest', () => {
  const project = xcode.project(join(APP, XCODE_PROJECT)).parseSync();
  const copied = project
    .pbxResourcesBuildPhaseObj()
    .files.map(({comment}) => comment.replace(' in Resources', ''));
  const isFont = name => name.endsWith('.ttf');
  const fonts = readdirSync(join(APP, 'src/assets/fonts')).filter(isFont);

  assert.deepEqual(copied.filter(isFont), fonts);
  assert.deepEqual(readPlist('Info.plist').UIAppFonts, [
    'MaterialDesignIcons.ttf',
    ...fonts,
  ]);
  assert.ok(copied.includes('PrivacyInfo.xcprivacy'));
  assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
});

test("both projects start the app's component, at the app's version", () => {
  const {name} = JSON.parse(readAppFile('app.json'));
  const {version} = JSON.parse(readAppFile('package.json'));
  assert.deepEqual(
    [
      findAll(
        `${MAIN}/java/app/sunup/MainActivity.kt`,
        /ComponentName.*"(.+)"/g,
      ),
      findAll('ios/Sunup/AppDelegate.swift', /withModuleName: "(.+)"/g),
      findAll('android/app/build.gradle', /versionName = "(.+)"/g),
      findAll(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g),
    ],
    [[name], [name], [version], [version, version]],
  );
});

test('both projects open app.sunup:// links', () => {
  const [{CFBundleURLSchemes}] = readPlist('Info.plist').CFBundleURLTypes;
  assert.deepEqual(CFBundleURLSchemes, ['app.sunup']);
  assert.deepEqual(findAll(`${MAIN}/AndroidManifest.xml`, /scheme="(.+)"/g), [
    'app.sunup',
  ]);
});

test('neither project allows plain HTTP outside debug builds', () => {
  assert.equal(readPlist('Info.plist').NSAppTransportSecurity, undefined);
  // React Native's Gradle plugin fills this in: true for debug, false for release.
  assert.deepEqual(
    findAll(`${MAIN}/AndroidManifest.xml`, /usesCleartextTraffic="(.+)"/g),
    ['${usesCleartextTraffic}'],
  );
});
