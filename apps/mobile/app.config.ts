import path from 'node:path';
import { lightColors } from '@city-gas/palette';
import { parsePhone } from '@city-gas/rules/identifiers';
import type { Language } from '@city-gas/rules/languages';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { type BuildVariables, readBuildVariables } from './config/build-variables.ts';
import { blockedPermissions, usageDescriptions } from './config/permissions.ts';

// Relative to the project root, which is apps/mobile or dev/mobile.
const ASSETS = '../../assets';
const BASE_PATH = '/app';
const FACEPLATE_COLOR = lightColors.faceplate;

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false, asyncRoutes: { web: true } }],
  [
    'expo-font',
    { fonts: [`${ASSETS}/fonts/Pretendard-Regular.otf`, `${ASSETS}/fonts/Pretendard-Bold.otf`] },
  ],
  [
    'expo-splash-screen',
    { image: `${ASSETS}/icon/splash.png`, imageWidth: 180, backgroundColor: FACEPLATE_COLOR },
  ],
  ['expo-notifications', { icon: `${ASSETS}/icon/notification-icon.png`, color: FACEPLATE_COLOR }],
  ['expo-image-picker', { microphonePermission: false }],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-localization', { supportedLocales: ['ko', 'en'], supportsRTL: false }],
];

export function createAppConfig(variables: BuildVariables): ExpoConfig {
  const { APP_ID, APP_STORE_ID, EAS_PROJECT_ID } = variables;
  const { hostname, origin } = new URL(variables.PUBLIC_URL);
  const supplierName = { ko: variables.SUPPLIER_NAME_KO, en: variables.SUPPLIER_NAME_EN };
  const emergencyPhone = parsePhone(variables.EMERGENCY_PHONE);
  if (!emergencyPhone.ok) throw new Error('EMERGENCY_PHONE must be a Korean phone number.');

  const createLocale = (language: Language) => ({
    ios: { CFBundleDisplayName: supplierName[language], ...usageDescriptions[language] },
    android: { app_name: supplierName[language] },
  });

  return {
    // Expo names the Xcode target after the ASCII letters of `name`. `locales` has the display names.
    name: supplierName.en,
    slug: 'city-gas',
    version: '1.0.0',
    scheme: 'citygas',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${ASSETS}/icon/icon.png`,
    locales: { ko: createLocale('ko'), en: createLocale('en') },
    ios: {
      bundleIdentifier: APP_ID,
      appStoreUrl: APP_STORE_ID && `https://apps.apple.com/app/id${APP_STORE_ID}`,
      associatedDomains: [`applinks:${hostname}`, `webcredentials:${hostname}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...usageDescriptions.en, LSApplicationQueriesSchemes: ['tel'] },
    },
    android: {
      package: APP_ID,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_ID}`,
      googleServicesFile: variables.GOOGLE_SERVICES_JSON,
      allowBackup: false,
      // react-native-vision-camera has no config plugin, and does not declare it.
      permissions: ['android.permission.CAMERA'],
      blockedPermissions,
      adaptiveIcon: {
        foregroundImage: `${ASSETS}/icon/adaptive-icon.png`,
        monochromeImage: `${ASSETS}/icon/monochrome-icon.png`,
        backgroundColor: FACEPLATE_COLOR,
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: hostname, pathPrefix: `${BASE_PATH}/` },
        },
      ],
    },
    web: {
      output: 'single',
      lang: 'ko',
      name: supplierName.ko,
      favicon: `${ASSETS}/icon/favicon.png`,
    },
    experiments: {
      baseUrl: BASE_PATH,
      // The default mode puts every module that any two routes share in the first load.
      chunking: { mode: 'granular' },
    },
    plugins,
    extra: {
      publicUrl: origin,
      supplierName,
      emergencyPhone: emergencyPhone.value,
      eas: { projectId: EAS_PROJECT_ID },
    },
  };
}

export default function readAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return createAppConfig(readBuildVariables(path.join(projectRoot, '../../.env'), process.env));
}
