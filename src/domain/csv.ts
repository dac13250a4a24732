import Papa from 'papaparse';

const LINE_BREAK = '\r\n';

const FULL_WIDTH_FORMS = /[！-～￥]/g;
const FORMULA = /^\s*[=+\-−@]/;
// Text such as 007, 1/12, 1E5, (3), 3月9日 or TRUE, which Excel would replace with a typed value.
const TYPED_VALUE = /^(?:(?=.*\d)[\d\s.,:/%()¥$e+\-年月日時分]+|true|false)$/i;

/**
 * Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. Papa Parse's
 * `escapeFormulae` applies to every column, so it cannot escape a name like 1-2 but leave dates.
 */
export function escapeTextCell(text: string): string {
  // Japanese Excel also accepts full-width signs and digits.
  const normalized = text.replace(FULL_WIDTH_FORMS, (character) => character.normalize('NFKC'));
  return FORMULA.test(normalized) || TYPED_VALUE.test(normalized) ? `'${text}` : text;
}

/** Returns one terminated CSV record per row. */
export function formatCsvRecords(rows: (string | number)[][]): string {
  const isQuoted = (value: unknown): boolean => typeof value === 'string';
  return Papa.unparse(rows, { newline: LINE_BREAK, quotes: isQuoted }) + LINE_BREAK;
}

/** Without the byte order mark, Japanese Excel would decode the file as Shift JIS. */
export function encodeCsvFile(records: string): Uint8Array {
  return new TextEncoder().encode(Papa.BYTE_ORDER_MARK + records);
}
