import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCompletionPercent, isComplete, parseTotalKinds } from '../../src/domain/completion';
import { formatMoney, parseAmount } from '../../src/domain/money';

test.each([
  ['', null],
  [' ', null],
  ['0', 0],
  ['３００', 300],
  ['¥1,000', 1000],
  ['￥１，０００', 1000],
  ['500円', 500],
  ['\\500', 500],
  ['300 yen', 300],
  ['1 000', 1000],
  ['100000', 100_000],
])('the amount %j is %j', (input, expected) => {
  expect(parseAmount(input, '¥')).toBe(expected);
});

test.each(['3.50', '3,50', '1.000', '-300', '−300', '1e3', '¥', '3 00', '$300'])(
  'the amount %j is invalid',
  (input) => {
    expect(() => parseAmount(input, '¥')).toThrow('amountInvalid');
  },
);

test('an amount above the limit is rejected', () => {
  expect(() => parseAmount('100001', '¥')).toThrow('amountTooLarge');
});

test('a formatted amount parses back to itself', () => {
  const property = fc.property(
    fc.nat(100_000),
    fc.constantFrom('¥', 'NT$', '円'),
    (amount, symbol) => {
      expect(parseAmount(formatMoney(amount, symbol), symbol)).toBe(amount);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  [3, 4, 75],
  [199, 200, 99],
  [29, 100, 29],
  [6, 5, 100],
  [2, null, null],
])('%i of %j kinds is %j percent', (ownedKinds, totalKinds, expected) => {
  expect(getCompletionPercent({ ownedKinds, totalKinds })).toBe(expected);
  expect(isComplete({ ownedKinds, totalKinds })).toBe(expected === 100);
});

test.each([
  ['', null],
  ['５', 5],
  ['全5種', 5],
  ['200', 200],
])('total kinds %j is %j', (input, expected) => {
  expect(parseTotalKinds(input)).toBe(expected);
});

test.each(['0', '201', '4.5', 'five'])('total kinds %j is invalid', (input) => {
  expect(() => parseTotalKinds(input)).toThrow('totalKindsInvalid');
});
