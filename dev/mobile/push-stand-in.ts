import { Platform } from 'react-native';
import { pushService as phonePushService } from '../../apps/mobile/src/device/push';
import type { PushData, PushService } from '../../apps/mobile/src/device/push-service';
import { createRandomKey } from '../../apps/mobile/src/device/random-key';
import { browserNotifications, showBrowserNotification } from './push-browser';

const POLL_INTERVAL_MS = 2000;

interface InboxPush {
  title: string;
  text: string;
  data: PushData;
}

async function showLocalNotification({ title, text: body, data }: InboxPush): Promise<void> {
  if (Platform.OS === 'web') return showBrowserNotification(title, body, data);
  // Imported on use, because the module logs warnings when a browser loads it.
  const { scheduleNotificationAsync } = await import('expo-notifications');
  await scheduleNotificationAsync({ content: { title, body, data: { ...data } }, trigger: null });
}

async function watchInbox(inboxUrl: string): Promise<never> {
  let shownCount = 0;
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const inbox = await fetch(inboxUrl)
      .then((response) => response.json() as Promise<{ items: InboxPush[] }>)
      // The app is offline, or the dev server is restarting.
      .catch(() => null);
    if (!inbox?.items) continue;
    for (const push of inbox.items.slice(shownCount)) await showLocalNotification(push);
    shownCount = inbox.items.length;
  }
}

/** Shows what the stand-in push sender was given for this device as local notifications. */
export function createStandInPushService(serverUrl: string): PushService {
  let pushToken: string | undefined;
  return {
    ...(phonePushService ?? browserNotifications),
    async getDevice() {
      if (!pushToken) {
        pushToken = `dev-${createRandomKey()}`;
        void watchInbox(`${serverUrl}/dev/messages?to=${pushToken}`);
      }
      return { pushToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
  };
}
