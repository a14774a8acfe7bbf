import type { Localized } from '@city-gas/rules/languages';
import Constants from 'expo-constants';

interface BuildSettings {
  version: string;
  publicUrl: string;
  supplierName: Localized;
  emergencyPhone: string;
}

/** Values that `app.config.ts` embeds in the bundle, so they are available with no network. */
export const buildSettings = {
  version: Constants.expoConfig?.version,
  ...Constants.expoConfig?.extra,
} as BuildSettings;
