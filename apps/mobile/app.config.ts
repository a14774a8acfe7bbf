import type { ExpoConfig } from 'expo/config';

const settingNames = [
  'PUBLIC_URL',
  'APP_ID',
  'SUPPLIER_NAME_KO',
  'SUPPLIER_NAME_EN',
  'EMERGENCY_PHONE',
] as const;

type BuildSettings = Record<(typeof settingNames)[number], string>;

export function createAppConfig(settings: BuildSettings): ExpoConfig {
  return {
    name: settings.SUPPLIER_NAME_KO,
    slug: 'city-gas',
    version: '1.0.0',
    scheme: 'citygas',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: settings.APP_ID },
    android: { package: settings.APP_ID, allowBackup: false },
    web: { output: 'single', lang: 'ko' },
    experiments: { baseUrl: '/app' },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-font',
        {
          fonts: [
            '../../assets/fonts/Pretendard-Regular.otf',
            '../../assets/fonts/Pretendard-Bold.otf',
          ],
        },
      ],
    ],
    extra: {
      publicUrl: settings.PUBLIC_URL,
      supplierName: { ko: settings.SUPPLIER_NAME_KO, en: settings.SUPPLIER_NAME_EN },
      emergencyPhone: settings.EMERGENCY_PHONE.replace(/\D/g, ''),
    },
  };
}

export default function readAppConfig(): ExpoConfig {
  const missingNames = settingNames.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Set ${missingNames.join(', ')} to build the app. See .env.example.`);
  }
  return createAppConfig(
    Object.fromEntries(settingNames.map((name) => [name, process.env[name]])) as BuildSettings,
  );
}
