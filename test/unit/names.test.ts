import { expect, test } from 'vitest';
import {
  parseOptionalText,
  parseRequiredText,
  toNameKey,
  toSearchKey,
} from '../../src/domain/names';
import { createI18n, selectLanguage } from '../../src/ui/strings/i18n';

test.each([
  ['mini  bakery ', 'Mini Bakery'],
  ['ＭＩＮＩ　Ｂａｋｅｒｙ', 'Mini Bakery'],
  ['\ufeffMini\tBakery\u200b\n', 'Mini Bakery'],
  ['CAFÉ', 'Café'],
  ['Cafe\u0301', 'Café'],
  ['ｶﾞﾁｬ', 'ガチャ'],
  ['O’Neil', "O'Neil"],
])('%j has the same name key as %j', (input, existing) => {
  expect(toNameKey(input)).toBe(toNameKey(existing));
});

test('a voicing mark distinguishes names', () => {
  expect(toNameKey('カチャ')).not.toBe(toNameKey('ガチャ'));
});

test('the search key folds katakana to hiragana', () => {
  expect(toSearchKey('ｶﾞﾁｬ')).toBe('がちゃ');
});

test('length counts characters, not UTF-16 units', () => {
  expect(parseOptionalText('🍞'.repeat(60), 60)).toHaveLength(120);
  expect(() => parseOptionalText('🍞'.repeat(61), 60)).toThrow('textTooLong');
});

test('required text rejects whitespace', () => {
  expect(() => parseRequiredText(' 　', 60)).toThrow('textRequired');
});

test.each(['100%', "O'Neil", '<b>', '{{n}}', '{{totals}}', '$t(common.save)', '$&'])(
  'a message shows the name %s as text',
  (name) => {
    const message = createI18n('en').t('items.mergeMessage', {
      sourceName: name,
      name: 'B',
      totals: 'T',
    });
    expect(message).toContain(`“${name}” (T) becomes part of “B”`);
  },
);

test('the language is the first supported device language', () => {
  expect(selectLanguage(['fr', 'ja', 'en'])).toBe('ja');
  expect(selectLanguage(['fr'])).toBe('en');
});
