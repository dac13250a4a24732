import { AppError } from './errors';
import { MAX_AMOUNT } from './limits';
import { toNameKey } from './names';

// Japanese Windows encodes the yen sign as a backslash.
const YEN_AFFIXES = ['¥', '\\', '円', 'yen', 'jpy'];
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([, ]\d{3})+)$/;
const SUFFIX_SYMBOLS = ['円', '元', '원'];

function removeAffix(text: string, affix: string): string {
  if (text.startsWith(affix)) return text.slice(affix.length).trim();
  if (text.endsWith(affix)) return text.slice(0, -affix.length).trim();
  return text;
}

/** Returns null for empty input, so that the caller can tell it from an explicit 0. */
export function parseAmount(
  input: string,
  currencySymbol: string,
  maxAmount = MAX_AMOUNT,
): number | null {
  const text = toNameKey(input);
  if (text === '') return null;
  const affixes = [toNameKey(currencySymbol), ...YEN_AFFIXES];
  const digits = WHOLE_NUMBER.test(text) ? text : affixes.reduce(removeAffix, text);
  if (!WHOLE_NUMBER.test(digits)) throw new AppError('amountInvalid');
  const amount = Number(digits.replace(/[, ]/g, ''));
  if (amount > maxAmount) {
    throw new AppError('amountTooLarge', { parameters: { maxAmount: formatInteger(maxAmount) } });
  }
  return amount;
}

/** A series' first pull sets its price, unless `firstAmount` is 0: a gift says nothing about it. */
export function toSeriesPrice(firstAmount: number | null): number | null {
  return firstAmount === 0 ? null : firstAmount;
}

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatMoney(amount: number, currencySymbol: string): string {
  const digits = formatInteger(amount);
  return SUFFIX_SYMBOLS.includes(currencySymbol)
    ? digits + currencySymbol
    : currencySymbol + digits;
}
