import { AppError } from './errors';

// Zero-width and bidirectional marks that text copied from a web page often contains.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]+/g;
const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Returns `text` in the form that is stored and displayed. */
function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(CONTROL_CHARACTERS, ' ').normalize().trim();
}

/** Two names identify the same series or item when their keys are equal. */
export function toNameKey(name: string): string {
  return (
    cleanText(name)
      .normalize('NFKC')
      // The iOS keyboard substitutes typographic quotes for the ASCII ones.
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

/** The name key with katakana folded to hiragana, for substring search. */
export function toSearchKey(text: string): string {
  return toNameKey(text).replace(KATAKANA, (character) =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

/** `maxLength` counts code points, as SQLite's `length()` does. */
export function parseOptionalText(input: string, maxLength: number): string {
  const text = cleanText(input);
  if (Array.from(text).length > maxLength) {
    throw new AppError('textTooLong', { parameters: { maxLength } });
  }
  return text;
}

export function parseRequiredText(input: string, maxLength: number): string {
  const text = parseOptionalText(input, maxLength);
  if (text === '') throw new AppError('textRequired');
  return text;
}
