import { type Column, type SQL, sql } from 'drizzle-orm';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../domain/limits';
import { parseOptionalText, parseRequiredText, toNameKey, toSearchKey } from '../domain/names';

// Text and its derived keys are always written together, through these functions.

interface NameColumns<NameKey> {
  name: string;
  nameKey: NameKey;
  searchKey: string;
}

export function toNameColumns(input: string): NameColumns<string> {
  const name = parseRequiredText(input, MAX_NAME_LENGTH);
  return { name, nameKey: toNameKey(name), searchKey: toSearchKey(name) };
}

export function toOptionalNameColumns(input: string): NameColumns<string | null> {
  return toNameKey(input) === ''
    ? { name: '', nameKey: null, searchKey: '' }
    : toNameColumns(input);
}

export function toNoteColumns(input: string): { note: string; noteSearchKey: string } {
  const note = parseOptionalText(input, MAX_NOTE_LENGTH);
  return { note, noteSearchKey: toSearchKey(note) };
}

/** Unlike LIKE, it gives no character of `searchText` a special meaning. */
export function containsText(searchKeyColumn: Column, searchText: string): SQL {
  return sql`instr(${searchKeyColumn}, ${toSearchKey(searchText)}) > 0`;
}
