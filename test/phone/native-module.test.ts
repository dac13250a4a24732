import fs from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { expect, test } from 'vitest';
import { PROJECT_DIRECTORY, runAutolinking } from './expo-cli';

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/subject-cutout/ios');
const SWIFT_FILE_NAMES = fs.readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.swift'));

registerDynamicLanguage({ swift });

function readSwiftFile(fileName) {
  return fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
}

/** The parser recovers from an error with an ERROR node, or an empty node for a missing token. */
function listSyntaxErrorLines(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(listSyntaxErrorLines);
}

const swiftSource = SWIFT_FILE_NAMES.map(readSwiftFile).join('\n');

test.each(SWIFT_FILE_NAMES)('%s has no syntax error', (fileName) => {
  expect(listSyntaxErrorLines(parse('swift', readSwiftFile(fileName)).root())).toEqual([]);
});

test("autolinking registers the module's Swift class", async () => {
  const [, className] = swiftSource.match(/class (\w+): Module\b/);
  const { modules } = await runAutolinking('resolve', 'apple');
  const module = modules.find(({ pods }) =>
    pods.some((pod) => pod.podspecDir === SOURCE_DIRECTORY),
  );
  expect(module).toMatchObject({ modules: [{ class: className }] });
});

test.each(['Name("SubjectCutout")', 'Function("isSupported")', 'AsyncFunction("cutOutSubjects")'])(
  'the module defines %s, which src/device/cutout.ts uses',
  (definition) => {
    expect(swiftSource).toContain(definition);
  },
);
