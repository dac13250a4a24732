import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpoTool } from './expo-cli';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'gacha-export-'));

function readOutput(relativePath) {
  return fs.readFileSync(path.join(outputDirectory, relativePath));
}

beforeAll(async () => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await runExpoTool('expo', [
    'export',
    ...platforms,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundlePath;
  let sourcePaths;

  function findSources(pattern) {
    return sourcePaths.filter((sourcePath) => pattern.test(sourcePath));
  }

  beforeAll(() => {
    bundlePath = JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
    sourcePaths = JSON.parse(readOutput(`${bundlePath}.map`)).sources;
  });

  test('is Hermes bytecode', () => {
    expect(readOutput(bundlePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test("contains the phone's services", () => {
    expect(sourcePaths).toContain('/src/device/files.ts');
  });

  test('contains nothing from dev/, test/ or bench/', () => {
    expect(findSources(/^\/(dev|test|bench)\//)).toEqual([]);
  });

  test('contains no browser implementation of a native library', () => {
    expect(findSources(/\/(react-native-web|canvaskit-wasm|wa-sqlite)\//)).toEqual([]);
  });

  test('contains the crypto.getRandomValues polyfill that nanoid needs', () => {
    expect(sourcePaths).toContain('/node_modules/react-native-get-random-values/index.js');
  });
});
