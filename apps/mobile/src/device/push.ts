import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import type { PushData, PushService } from './push-service';

/** The `channelId` that the server's push adapter sends. */
const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither the permission prompt nor a notification until the channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('reminders:androidChannelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const pushService: PushService | null = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  async requestPermission() {
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  async getDevice() {
    await createAndroidChannel();
    const { data: pushToken } = await Notifications.getExpoPushTokenAsync();
    return { pushToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  watchTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse) {
      // Otherwise the same tap would be reported to the next subscriber.
      Notifications.clearLastNotificationResponse();
      const data: Partial<PushData> = response.notification.request.content.data ?? {};
      const { type, refId, customerNo } = data;
      if (type && refId) onTap({ type, refId, customerNo });
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
