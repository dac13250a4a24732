import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { encodeCsvFile, escapeTextCell, formatCsvRecords } from '../../src/domain/csv';

test.each([
  '=1+1',
  '+A1',
  '-A1',
  '@SUM(A1)',
  '＝1+1',
  '＋A1',
  '－A1',
  '−A1',
  '＠SUM(A1)',
  '=1+1\nsecond line',
  '\r\n=1+1',
  '\t=1+1',
  '\u3000=1+1',
])('the formula %j is escaped', (text) => {
  expect(escapeTextCell(text)).toBe(`'${text}`);
});

test.each(['007', '００７', '1/12', '1-2', '1E5', '12:30', '100%', '(3)', '3月9日', 'TRUE'])(
  'the number, date or boolean %j is escaped',
  (text) => {
    expect(escapeTextCell(text)).toBe(`'${text}`);
  },
);

test.each(['', 'Melon Pan', 'メロンパン', 'a=b', '1/64 Truck', 'ーズ', 'E', '月', '①', "O'Neil"])(
  'the plain text %j is unchanged',
  (text) => {
    expect(escapeTextCell(text)).toBe(text);
  },
);

test('text is quoted, numbers are not, and records end in CRLF', () => {
  expect(
    formatCsvRecords([
      ['say "hi"', 300],
      ['a,b', 0],
    ]),
  ).toBe('"say ""hi""",300\r\n"a,b",0\r\n');
});

test('no text breaks out of its cell', () => {
  const text = fc.string({ unit: fc.constantFrom('"', ',', '\r', '\n', '\t', '=', 'a', 'あ') });
  fc.assert(
    fc.property(text, text, (first, second) => {
      const records = formatCsvRecords([[first, second]]);
      const { data } = Papa.parse(records, {
        delimiter: ',',
        newline: '\r\n',
        skipEmptyLines: true,
      });
      expect(data).toEqual([[first, second]]);
    }),
    { seed: 1 },
  );
});

test('the file is UTF-8 with a byte order mark', () => {
  expect(Buffer.from(encodeCsvFile('あ')).toString('hex')).toBe('efbbbfe38182');
});
