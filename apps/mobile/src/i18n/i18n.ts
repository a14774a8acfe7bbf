import type { Language } from '@city-gas/rules/languages';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogs } from './catalogs';
import { getLanguage, useLanguagePreference } from './language';

type Catalogs = typeof catalogs;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'general';
    resources: { [Namespace in keyof Catalogs]: Catalogs[Namespace]['ko'] } & {
      errors: Record<string, string>;
    };
  }
}

/** The `errors` namespace merges every feature's messages for the API's error codes. */
function buildResources(language: Language): ResourceLanguage {
  const errors = {};
  const resources: ResourceLanguage = { errors };
  for (const [namespace, catalog] of Object.entries(catalogs)) {
    resources[namespace] = catalog[language];
    Object.assign(errors, catalog[language].errors);
  }
  return resources;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getLanguage(),
  defaultNS: 'general',
  resources: { ko: buildResources('ko'), en: buildResources('en') },
  // React escapes text itself.
  interpolation: { escapeValue: false },
  initAsync: false,
});

useLanguagePreference.subscribe(() => void i18n.changeLanguage(getLanguage()));
