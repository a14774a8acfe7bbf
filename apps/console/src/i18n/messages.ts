import type { Language, Localized } from '@city-gas/rules/languages';
import { useLocaleState } from 'react-admin';

/** Makes the type checker require every Korean message in English too. */
export function defineMessages<Messages>(messages: {
  ko: Messages;
  en: NoInfer<Messages>;
}): Localized<Messages> {
  return messages;
}

export function useLanguage(): Language {
  const [locale] = useLocaleState();
  return locale === 'en' ? 'en' : 'ko';
}

export function useMessages<Messages>(messages: Localized<Messages>): Messages {
  return messages[useLanguage()];
}
