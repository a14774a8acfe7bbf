import type { Localized } from '@city-gas/rules/languages';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface BuildSettings {
  version: string;
  storeUrl?: string;
  publicUrl: string;
  supplierName: Localized;
  emergencyPhone: string;
}

const { version, ios, android, extra } = Constants.expoConfig ?? {};

/** Values that `app.config.ts` embeds in the bundle, so they are available with no network. */
export const buildSettings = {
  version,
  storeUrl: Platform.select({ ios: ios?.appStoreUrl, android: android?.playStoreUrl }),
  ...extra,
} as BuildSettings;
