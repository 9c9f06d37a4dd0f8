import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { useLocales } from 'expo-localization';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import type { Language } from '@/core/records';
import { messages as en } from '@/locales/en.po';
import { messages as ja } from '@/locales/ja.po';
import { declareLanguage } from '@/platform/language';

i18n.load({ en, ja });

export function LanguageProvider({ language, children }: PropsWithChildren<{ language: Language }>): ReactElement {
  const preferred = useLocales().map((locale) => locale.languageCode);
  const locale = language === 'system' ? (preferred.find((code) => code === 'en' || code === 'ja') ?? 'en') : language;
  useLayoutEffect(() => {
    i18n.activate(locale);
    declareLanguage(locale);
  }, [locale]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}
