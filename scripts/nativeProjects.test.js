// Reads the native projects' settings. Nothing here builds them.
import xcode from '@bacons/xcode/json';
import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { parse as parsePlist } from 'plist';

const root = path.join(import.meta.dirname, '..');
const read = file => fs.readFileSync(path.join(root, file), 'utf8');
const exists = file => fs.existsSync(path.join(root, file));
const app = JSON.parse(read('app.json'));
const APP_ID = 'com.cantonesetranscription';
const AUDIO_API = 'node_modules/react-native-audio-api';

const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(file), true);

const info = parsePlist(read(`ios/${app.name}/Info.plist`));

describe('Android', () => {
  const main = 'android/app/src/main';
  const { manifest } = readXml(`${main}/AndroidManifest.xml`);
  const { application } = manifest;
  const gradle = read('android/app/build.gradle');
  const activity = read(
    `${main}/java/${APP_ID.replace('.', '/')}/MainActivity.kt`,
  );

  test('starts the app under its name in both languages', () => {
    assert.ok(activity.includes(`String = "${app.name}"`));
    assert.ok(gradle.includes(`applicationId "${APP_ID}"`));
    const nameIn = folder =>
      readXml(`${main}/res/${folder}/strings.xml`).resources.string['#text'];
    assert.equal(nameIn('values'), app.displayName);
    assert.equal(nameIn('values-zh'), '粵語轉錄');
  });

  test("declares the audio library's service, with a permission for each use", () => {
    const { name, foregroundServiceType } = application.service;
    const source = name.replaceAll('.', '/');
    assert.ok(exists(`${AUDIO_API}/android/src/main/java/${source}.kt`));
    const permitted = manifest['uses-permission'].map(entry => entry.name);
    for (const type of foregroundServiceType.split('|')) {
      const suffix = type.replace(/[A-Z]/g, '_$&').toUpperCase();
      assert.ok(
        permitted.includes(`android.permission.FOREGROUND_SERVICE_${suffix}`),
        type,
      );
    }
  });

  test('receives its own links, and shared text as one', () => {
    const dataFor = action =>
      application.activity['intent-filter'].find(
        filter => filter.action.name === `android.intent.action.${action}`,
      ).data;
    assert.equal(dataFor('VIEW').scheme, 'cantonese');
    assert.equal(dataFor('SEND').mimeType, 'text/plain');
    assert.ok(activity.includes('"cantonese://share?text=" + Uri.encode('));
  });

  test('has no backup, and a release has neither HTTP nor a debug key', () => {
    assert.equal(application.allowBackup, 'false');
    // React Native's Gradle plugin fills this in: true for debug builds alone.
    assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
    assert.doesNotMatch(gradle, /usesCleartextTraffic|signingConfigs\.debug/);
    assert.equal(exists('android/app/debug.keystore'), false);
  });

  test('has every resource that it names', () => {
    const files = fs
      .globSync(`${main}/**/*.xml`, { cwd: root })
      .map(file => ({ file, text: read(file) }));
    const named = files.flatMap(({ text }) => [
      ...text.matchAll(/@(color|drawable|mipmap|string|style)\/(?!abc_)(\w+)/g),
    ]);
    assert.ok(named.length > 5);
    for (const [reference, kind, name] of named) {
      const found = files.some(
        ({ file, text }) =>
          new RegExp(`${kind}[^/\\\\]*[/\\\\]${name}\\.xml$`).test(file) ||
          text.includes(`<${kind} name="${name}"`),
      );
      assert.ok(found, reference);
    }
  });

  test('ships the same fonts and icon as iOS', () => {
    assert.deepEqual(gradle.match(/[\w-]+\.otf/g), info.UIAppFonts);
    const mark = readXml(`${main}/res/drawable/ic_launcher_mark.xml`).vector;
    assert.deepEqual(
      mark.path.map(({ pathData, strokeColor }) => [pathData, strokeColor]),
      readXml('web/public/icon.svg').svg.path.map(({ d, stroke }) => [
        d,
        stroke,
      ]),
    );
  });
});

describe('iOS', () => {
  const { objects } = xcode.parse(
    read(`ios/${app.name}.xcodeproj/project.pbxproj`),
  );
  const all = isa => Object.values(objects).filter(one => one.isa === isa);
  const pathsIn = isa =>
    all(isa)[0]
      .files.map(id => objects[objects[id].fileRef])
      .flatMap(file => file.children?.map(id => objects[id]) ?? [file])
      .map(file => `ios/${file.path}`);

  test('starts the app under its name', () => {
    assert.equal(info.CFBundleDisplayName, app.displayName);
    assert.ok(
      read(`ios/${app.name}/SceneDelegate.swift`).includes(
        `withModuleName: "${app.name}"`,
      ),
    );
    const targets = all('XCBuildConfiguration')
      .map(({ buildSettings }) => buildSettings)
      .filter(settings => settings.INFOPLIST_FILE);
    assert.equal(targets.length, 2);
    for (const settings of targets) {
      assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID);
      assert.equal(settings.TARGETED_DEVICE_FAMILY, '1,2');
    }
  });

  test('bundles files that exist, with each caption font', () => {
    const resources = pathsIn('PBXResourcesBuildPhase');
    for (const file of [...resources, ...pathsIn('PBXSourcesBuildPhase')]) {
      assert.ok(exists(file), file);
    }
    const names = resources.map(file => path.basename(file));
    for (const name of [...info.UIAppFonts, 'PrivacyInfo.xcprivacy']) {
      assert.ok(names.includes(name), name);
    }
  });

  test('explains each permission in English and Chinese', () => {
    const chinese = read(`ios/${app.name}/zh-Hant.lproj/InfoPlist.strings`);
    const keys = Object.keys(info).filter(key => key.includes('Usage'));
    assert.ok(keys.includes('NSMicrophoneUsageDescription'));
    for (const key of [...keys, 'CFBundleDisplayName']) {
      assert.match(info[key], /\w+ \w+/);
      assert.match(chinese, new RegExp(`^"${key}" = "\\p{sc=Han}.*";$`, 'mu'));
    }
  });

  test('records in the background and opens its own links', () => {
    assert.deepEqual(info.UIBackgroundModes, ['audio']);
    assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [
      'cantonese',
    ]);
  });

  test('allows local HTTP in Debug alone', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    const { shellScript } =
      objects[all('PBXNativeTarget')[0].buildPhases.at(-1)];
    assert.match(shellScript, / = Debug \].*NSAllowsLocalNetworking true/s);
  });

  test('keeps files and the database out of backups', () => {
    assert.match(
      read(`ios/${app.name}/AppDelegate.swift`),
      /\.documentDirectory.*\.libraryDirectory.*isExcludedFromBackup = true/s,
    );
  });

  test('has an opaque icon of 1024 pixels, as the App Store requires', () => {
    const png = fs.readFileSync(
      `${root}/ios/${app.name}/Images.xcassets/AppIcon.appiconset/icon.png`,
    );
    const RGB = 2;
    assert.deepEqual(
      [png.readUInt32BE(16), png.readUInt32BE(20), png[25]],
      [1024, 1024, RGB],
    );
  });
});

describe('native libraries', () => {
  test('every one is linked on both platforms', () => {
    const { project, dependencies } = JSON.parse(
      execFileSync(
        process.execPath,
        ['node_modules/react-native/cli.js', 'config'],
        { cwd: root },
      ),
    );
    assert.equal(project.android.applicationId, APP_ID);
    assert.ok(dependencies['react-native-audio-api']);
    for (const [name, { platforms }] of Object.entries(dependencies)) {
      assert.ok(platforms.android && platforms.ios, name);
    }
  });

  test('ffmpeg-kit is patched to binaries that are still published', () => {
    const kit = 'node_modules/ffmpeg-kit-react-native';
    assert.match(
      read(`${kit}/android/build.gradle`),
      /implementation 'io\.github\.maitrungduc1410:ffmpeg-kit-video:/,
    );
    assert.match(
      read(`${kit}/ffmpeg-kit-react-native.podspec`),
      /default_subspec\s+= 'video'.*'ffmpeg-mobile-video'/s,
    );
  });

  test('each patch is for the installed version, and applied', () => {
    const patches = fs.readdirSync(path.join(root, 'patches'));
    assert.equal(patches.length, 3);
    for (const patch of patches) {
      const [name, version] = path.basename(patch, '.patch').split('+');
      const installed = JSON.parse(read(`node_modules/${name}/package.json`));
      assert.equal(installed.version, version, name);
      execFileSync(
        'git',
        ['apply', '--reverse', '--check', `patches/${patch}`],
        {
          cwd: root,
        },
      );
    }
  });

  test("the recorder's own FFmpeg is off, by names that it reads", () => {
    const switchedOff = [
      [
        'android/gradle.properties',
        /^(disable\w+)=true$/gm,
        'android/build.gradle',
      ],
      ['ios/Podfile', /^ENV\['(\w+)'\] = '1'$/gm, 'RNAudioAPI.podspec'],
    ];
    for (const [file, pattern, reader] of switchedOff) {
      const names = [...read(file).matchAll(pattern)].map(match => match[1]);
      assert.ok(
        names.some(name => /ffmpeg/i.test(name)),
        file,
      );
      for (const name of names) {
        assert.ok(read(`${AUDIO_API}/${reader}`).includes(name), name);
      }
    }
  });
});
