import type { Language } from '@jianglin/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/data/translations/en';
import { zh } from '@/data/translations/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zh };
  }
}

export const i18n = createInstance();

// Without Intl.PluralRules, as on Hermes, i18next applies the English rule to every language, so
// the Chinese resources define `_one` as well as `_other`.
void i18n.use(initReactI18next).init({
  resources: { zh: { translation: zh }, en: { translation: en } },
  lng: 'zh',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) =>
    console.error(`Missing translation key: ${key}`),
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'zh';
}
