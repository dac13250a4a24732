import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PROJECT_DIRECTORY, runAutolinking, runExpoTool } from './expo-cli';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'locales', 'plugins'];
const IOS_TARGET = 'ios/GachaTracker';
const ANDROID_SOURCES = 'android/app/src';
const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'gacha-prebuild-'));

/** A relative path is resolved against the generated project. */
function readText(...segments) {
  return fs.readFileSync(path.resolve(outputDirectory, ...segments), 'utf8');
}

function readAndroidXml(relativePath) {
  return XML.parseXMLAsync(readText(ANDROID_SOURCES, relativePath));
}

/** Reads the source, because theme.ts imports React Native, which Node cannot load. */
function readDisplayFontFamily() {
  return readText(PROJECT_DIRECTORY, 'src/ui/theme.ts').match(/DISPLAY_FONT_FAMILY = '(.+)'/)[1];
}

beforeAll(async () => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  const args = ['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'];
  await runExpoTool('expo', args, outputDirectory);
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('iOS', () => {
  test('Info.plist has the three purpose strings and no others', () => {
    expect(readText(IOS_TARGET, 'Info.plist').match(/NS\w+UsageDescription/g)).toEqual(
      PURPOSE_KEYS,
    );
  });

  test.each([
    ['en', /^[ -~]+$/],
    ['ja', /\p{Script=Hiragana}/u],
  ])('every purpose string is localised to %s', (language, textPattern) => {
    const strings = readText(IOS_TARGET, `Supporting/${language}.lproj/InfoPlist.strings`);
    const entries = [...strings.matchAll(/(\w+) = "(.*)";/g)].map(([, key, text]) => [key, text]);
    expect(entries.sort()).toEqual(
      PURPOSE_KEYS.map((key) => [key, expect.stringMatching(textPattern)]),
    );
  });

  test('the Podfile compiles only the camera permission handler', () => {
    expect(readText('ios/Podfile')).toMatch(/setup_permissions\(\[\s*'Camera',\s*\]\)/);
  });

  test("an embedded font has the theme's font family as its PostScript name", () => {
    const [, fileName] = readText(IOS_TARGET, 'Info.plist').match(/<string>(MPLUS.+\.ttf)</);
    const fontDirectory = 'node_modules/@expo-google-fonts/m-plus-rounded-1c/700Bold';
    const font = fs.readFileSync(path.join(outputDirectory, fontDirectory, fileName));
    // A font's name table is big-endian UTF-16.
    expect(font.includes(Buffer.from(readDisplayFontFamily(), 'utf16le').swap16())).toBe(true);
  });
});

describe('Android permissions', () => {
  async function listLibraryManifests() {
    const { modules } = await runAutolinking('resolve', 'android');
    const { dependencies } = await runAutolinking('react-native-config', 'android');
    return [
      ...modules.flatMap((module) => module.projects),
      ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
    ]
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => fs.existsSync(manifestPath));
  }

  /** Applies the manifests in Gradle's order of priority, lowest first. */
  async function mergePermissions(buildType) {
    const appManifests = ['main', buildType].map((sourceSet) => `${sourceSet}/AndroidManifest.xml`);
    const permissions = new Set();
    for (const manifestPath of [...(await listLibraryManifests()), ...appManifests]) {
      const { manifest } = await readAndroidXml(manifestPath);
      for (const { $: attributes } of manifest['uses-permission'] ?? []) {
        if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
        else permissions.add(attributes['android:name']);
      }
    }
    return [...permissions];
  }

  test('a release build has none', async () => {
    expect(await mergePermissions('release')).toEqual([]);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    expect(await mergePermissions('debug')).toContain('android.permission.INTERNET');
  });
});

describe('Android backup', () => {
  const DATABASE = { domain: 'file', path: 'SQLite/' };
  const PHOTOS = { domain: 'file', path: 'collection/' };

  function createRules(...includes) {
    return { include: includes.map((attributes) => ({ $: attributes })) };
  }

  test('the manifest enables backup with both rule files', async () => {
    const { manifest } = await readAndroidXml('main/AndroidManifest.xml');
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/full_backup_content',
    });
  });

  test.each([
    ['cloud-backup', 'the database only', createRules(DATABASE)],
    ['device-transfer', 'the database and the photos', createRules(DATABASE, PHOTOS)],
  ])('from Android 12, %s includes %s', async (section, _description, expectedRules) => {
    const rules = await readAndroidXml('main/res/xml/data_extraction_rules.xml');
    expect(rules['data-extraction-rules'][section]).toEqual([expectedRules]);
  });

  test('Android 9 to 11 include the photos only in a device transfer', async () => {
    const rules = await readAndroidXml('main/res/xml-v28/full_backup_content.xml');
    expect(rules['full-backup-content']).toEqual(
      createRules(DATABASE, { ...PHOTOS, requireFlags: 'deviceToDeviceTransfer' }),
    );
  });

  test('Android 7 and 8 include the database only', async () => {
    const rules = await readAndroidXml('main/res/xml/full_backup_content.xml');
    expect(rules['full-backup-content']).toEqual(createRules(DATABASE));
  });

  test('expo-sqlite keeps the database in the directory that the rules name', () => {
    const modulePath =
      'node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt';
    const [, directoryName] = readText(modulePath).match(/context\.filesDir.* \+ "(\w+)"/);
    expect(`${directoryName}/`).toBe(DATABASE.path);
  });
});

describe('Android resources', () => {
  test('the launcher icon has a monochrome layer', async () => {
    const icon = await readAndroidXml('main/res/mipmap-anydpi-v26/ic_launcher.xml');
    expect(icon['adaptive-icon']).toHaveProperty('monochrome');
  });

  test("the embedded font is registered under the theme's font family", () => {
    const application = readText(
      ANDROID_SOURCES,
      'main/java/app/gachacollectiontracker/MainApplication.kt',
    );
    expect(application).toContain(`addCustomFont(this, "${readDisplayFontFamily()}"`);
  });
});
