import { useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, selectLanguage } from './i18n';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
