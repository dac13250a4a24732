import { createInstance, type i18n } from 'i18next';
import * as budget from './budget';
import * as catalogue from './catalogue';
import * as common from './common';
import * as errors from './errors';
import * as forms from './forms';
import * as items from './items';
import * as journal from './journal';
import * as presets from './presets';
import * as record from './record';
import * as series from './series';
import * as settings from './settings';
import * as shelves from './shelves';
import * as stats from './stats';
import * as trace from './trace';
import * as trades from './trades';

export type Language = 'en' | 'ja';

/** Each module exports `en`, and `ja` typed against it. */
const SECTIONS = {
  budget,
  catalogue,
  common,
  errors,
  forms,
  items,
  journal,
  presets,
  record,
  series,
  settings,
  shelves,
  stats,
  trace,
  trades,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof SECTIONS]: (typeof SECTIONS)[Name]['en'] } };
  }
}

/** Returns the first supported language among the device's `languageCodes`. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}

export function createI18n(language: Language): i18n {
  const translation = Object.fromEntries(
    Object.entries(SECTIONS).map(([name, section]) => [name, section[language]]),
  );
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
