import { ESLint } from 'eslint';
import { describe, expect, test } from 'vitest';

// The project service needs the path of a real file. Its contents are replaced by `code`.
const FILE_PATH = 'src/app.tsx';

const eslint = new ESLint({
  // Under CI, typescript-eslint otherwise drops type information when a path is linted twice.
  overrideConfig: {
    languageOptions: { parserOptions: { disallowAutomaticSingleRunInference: true } },
  },
  ruleFilter: ({ ruleId }) => /^(phone\/|no-restricted-|import\/no-nodejs-modules)/.test(ruleId),
});

async function listViolatedRules(code) {
  const [result] = await eslint.lintText(code, { filePath: FILE_PATH });
  return result.messages.map((message) => message.ruleId);
}

describe('built-ins', () => {
  test.each([
    '[2, 1].toSorted()',
    'Object.groupBy([1], String)',
    'new Set([1]).union(new Set([2]))',
    'new Map([[1, 2]]).values().map(String)',
    'new Intl.Segmenter()',
    'new Intl.PluralRules()',
    'new Intl.RelativeTimeFormat()',
    'new Intl.NumberFormat().formatToParts(1)',
    'document.title',
    'window.innerWidth',
    'localStorage.clear()',
    'new OffscreenCanvas(1, 1)',
  ])('rejects %s', async (code) => {
    expect(await listViolatedRules(code)).toEqual(['phone/no-unsupported-builtins']);
  });

  test.each([
    ["new Intl.NumberFormat('en', { notation: 'compact' })", 'no-restricted-syntax'],
    ["Buffer.from('a')", 'no-restricted-globals'],
    ["import { Vibration } from 'react-native'", 'no-restricted-imports'],
    ["import 'node:fs'", 'import/no-nodejs-modules'],
  ])('rejects %s', async (code, expectedRule) => {
    expect(await listViolatedRules(code)).toEqual([expectedRule]);
  });

  test.each([
    '[2, 1].sort().map(String).at(-1)',
    'new Intl.NumberFormat().format(1)',
    'setTimeout(() => new TextEncoder(), 1)',
    'export const getTitle = (document: { title: string }) => document.title',
  ])('accepts %s', async (code) => {
    expect(await listViolatedRules(code)).toEqual([]);
  });
});

describe('network APIs', () => {
  test.each([
    ["fetch('/')", 'no-restricted-globals'],
    ["globalThis.fetch('/')", 'no-restricted-globals'],
    ['new XMLHttpRequest()', 'no-restricted-globals'],
    ["new WebSocket('/')", 'no-restricted-globals'],
    ["import { fetch } from 'expo/fetch'", 'no-restricted-imports'],
    ["import { File } from 'expo-file-system'; File.downloadFileAsync", 'no-restricted-syntax'],
    ["const source = { uri: 'http://localhost/toy.png' }", 'no-restricted-syntax'],
  ])('rejects %s', async (code, expectedRule) => {
    expect(await listViolatedRules(code)).toContain(expectedRule);
  });
});

describe('worklets', () => {
  const DECLARATIONS = `
    import { nanoid } from 'nanoid';
    import { useCallback, useState } from 'react';
    import { Gesture } from 'react-native-gesture-handler';
    import { useDerivedValue, withTiming } from 'react-native-reanimated';
    import { clamp } from 'react-native-redash';
    import { scheduleOnRN } from 'react-native-worklets';
    import { isCutoutPath } from './photos/paths';
    declare const props: { onChange(): void };
    const [count, setCount] = useState(0);
    function runPlain() {}
    function runWorklet() { 'worklet'; }
    const runMemoizedWorklet = useCallback(() => { 'worklet'; }, []);
  `;

  test.each([
    "function run() { 'worklet'; runPlain(); }",
    "useDerivedValue(() => isCutoutPath('a.png'))",
    "useDerivedValue(() => ['a.png'].map(isCutoutPath))",
    'useDerivedValue(() => [1].map(() => runPlain()))',
    'useDerivedValue(() => nanoid())',
    'withTiming(1, {}, () => props.onChange())',
    'Gesture.Pan().minDistance(1).onEnd(() => setCount(1))',
    'const handleEnd = () => runPlain(); Gesture.Pan().onEnd(handleEnd)',
    'Gesture.Pan().onEnd(() => scheduleOnRN(() => {}))',
  ])('rejects %s', async (code) => {
    expect(await listViolatedRules(DECLARATIONS + code)).toEqual([
      'phone/no-plain-call-in-worklet',
    ]);
  });

  test.each([
    'useDerivedValue(() => runWorklet())',
    'useDerivedValue(() => runMemoizedWorklet())',
    'useDerivedValue(() => withTiming(clamp(Math.abs(count), 0, 1)))',
    "function run(callback: () => void) { 'worklet'; callback(); }",
    'Gesture.Pan().onEnd(() => scheduleOnRN(setCount, 1))',
    'Gesture.Pan().onEnd(() => runPlain()).runOnJS(true)',
  ])('accepts %s', async (code) => {
    expect(await listViolatedRules(DECLARATIONS + code)).toEqual([]);
  });
});
