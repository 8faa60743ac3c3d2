import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '..');
const EXPO_CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli');

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

let projectDirectory: string;

const readProjectFile = (filePath: string) =>
  readFileSync(path.join(projectDirectory, filePath), 'utf8');
const listMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]).sort();

function runExpo(commandArguments: string[], apiBaseUrl: string | undefined) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      API_BASE_URL: apiBaseUrl,
    },
  });
}

before(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'ochava-prebuild-'));
  for (const entry of ['app.config.ts', 'package.json', 'assets/images']) {
    await cp(path.join(REPOSITORY_DIRECTORY, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
});

after(() => rm(projectDirectory, { recursive: true }));

for (const apiBaseUrl of [undefined, 'http://transit.example']) {
  test(`a release build refuses the server address ${apiBaseUrl}`, async () => {
    await assert.rejects(
      runExpo(['export', '--platform', 'android'], apiBaseUrl),
      /a release build needs the https:\/\/ address/,
    );
  });
}

describe('expo prebuild', () => {
  before(() => runExpo(['prebuild', '--no-install'], 'https://transit.example'));

  test('iOS declares only the permissions that the app uses', () => {
    // A build phase of expo-dev-client removes the local network entry from release builds.
    const keys = listMatches(
      readProjectFile('ios/Ochava/Info.plist'),
      /<key>(NS(?!LocalNetwork)\w+UsageDescription)</g,
    );

    assert.deepEqual(keys, USAGE_DESCRIPTION_KEYS);
  });

  for (const [language, textStart] of [
    ['en', 'Ochava uses'],
    ['es', 'Ochava usa'],
  ]) {
    test(`every iOS permission has a text in "${language}"`, () => {
      const strings = readProjectFile(`ios/Ochava/Supporting/${language}.lproj/InfoPlist.strings`);

      assert.deepEqual(
        listMatches(strings, new RegExp(`"(\\w+)" = "${textStart} `, 'g')),
        USAGE_DESCRIPTION_KEYS,
      );
    });
  }

  test('the iOS background modes are audio and location', () => {
    const [modes] = listMatches(
      readProjectFile('ios/Ochava/Info.plist'),
      /UIBackgroundModes<\/key>(.*?)<\/array>/gs,
    );

    assert.deepEqual(listMatches(modes, /<string>(\w+)</g), ['audio', 'location']);
  });

  test('iOS is entitled to time-sensitive notifications and not to push', () => {
    assert.deepEqual(
      listMatches(readProjectFile('ios/Ochava/Ochava.entitlements'), /<key>(.+)</g),
      ['com.apple.developer.usernotifications.time-sensitive'],
    );
  });

  test('Android declares only the permissions that the app uses', () => {
    const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

    assert.deepEqual(listMatches(manifest, /<uses-permission(?![^>]*"remove")[^>]*\.(\w+)"/g), [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('Gradle merges a location foreground service from expo-location', () => {
    assert.match(
      readProjectFile('node_modules/expo-location/android/src/main/AndroidManifest.xml'),
      /LocationTaskService"[^>]*foregroundServiceType="location"/,
    );
  });

  test('Android backup is off', () => {
    assert.match(
      readProjectFile('android/app/src/main/AndroidManifest.xml'),
      /android:allowBackup="false"/,
    );
  });

  test('Android opens ochava:// links', () => {
    assert.match(
      readProjectFile('android/app/src/main/AndroidManifest.xml'),
      /android:scheme="ochava"/,
    );
  });

  test('iOS opens ochava:// links', () => {
    assert.match(
      readProjectFile('ios/Ochava/Info.plist'),
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>ochava</,
    );
  });

  test('expo-camera is built from source without ML Kit', () => {
    assert.deepEqual(
      listMatches(readProjectFile('android/gradle.properties'), /^expo\.camera\.(.+)$/gm),
      ['barcode-scanner-enabled=false', 'document-scanner-enabled=false'],
    );
    assert.ok(
      JSON.parse(readProjectFile('package.json')).expo.autolinking.android.buildFromSource.includes(
        'expo-camera',
      ),
    );
  });

  test('the AsyncStorage database on Android is limited to 64 MB', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
  });
});
