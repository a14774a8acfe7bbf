import type { Language } from '@city-gas/rules/languages';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import { mergeTranslations } from 'react-admin';
import { features } from '../features.ts';
import { generalErrorMessages } from './errors.ts';
import { koreanMessages } from './react-admin-korean.ts';

function getErrorCatalog(language: Language) {
  const entries = [generalErrorMessages, ...features.map((feature) => feature.errors ?? {})]
    .flatMap((errorMessages) => Object.entries(errorMessages))
    .map(([code, message]) => [code, message[language]]);
  return { errors: Object.fromEntries(entries) };
}

export const i18nProvider = polyglotI18nProvider(
  (locale) =>
    locale === 'en'
      ? mergeTranslations(englishMessages, getErrorCatalog('en'))
      : mergeTranslations(englishMessages, koreanMessages, getErrorCatalog('ko')),
  'ko',
  [
    { locale: 'ko', name: '한국어' },
    { locale: 'en', name: 'English' },
  ],
  // Features pass react-admin text that `useMessages` has already translated.
  { allowMissing: true },
);
