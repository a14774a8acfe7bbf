import type { Language } from '@city-gas/rules/languages';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { preferenceStorage } from '../device/storage';

const deviceLanguage: Language = getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';

export const useLanguagePreference = create<{ chosenLanguage?: Language }>()(
  persist(() => ({}), {
    name: 'language',
    storage: createJSONStorage(() => preferenceStorage),
    skipHydration: true,
  }),
);

export function getLanguage(): Language {
  return useLanguagePreference.getState().chosenLanguage ?? deviceLanguage;
}

/** The language that the customer chose, or else the phone's. */
export function useLanguage(): Language {
  return useLanguagePreference(getLanguage);
}

export function chooseLanguage(chosenLanguage: Language): void {
  useLanguagePreference.setState({ chosenLanguage });
}
