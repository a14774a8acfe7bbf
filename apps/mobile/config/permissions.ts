/** The texts of the iOS permission prompts. Android supplies its own. */
export const usageDescriptions = {
  ko: {
    NSCameraUsageDescription: '가스 계량기와 신청에 필요한 서류를 촬영할 때 카메라를 사용해요.',
    NSPhotoLibraryUsageDescription: '직접 고른 계량기 사진이나 서류 사진을 첨부할 때 사용해요.',
  },
  en: {
    NSCameraUsageDescription:
      'The camera is used to photograph your gas meter and the documents for a request.',
    NSPhotoLibraryUsageDescription:
      'The photos that you choose are attached to a meter reading or a request.',
  },
};

/** Declared by Expo's template or by a library, and removed from the merged Android manifest. */
export const blockedPermissions = [
  // Expo's template, expo-file-system and expo-image-picker
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // netinfo, for the name of the Wi-Fi network
  'android.permission.ACCESS_WIFI_STATE',
  // expo-notifications, for scheduled local notifications
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // androidx.biometric, a Maven dependency of expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // installreferrer, a Maven dependency of expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a Maven dependency of expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
