import type { PushData, PushService } from '../../apps/mobile/src/device/push-service';

const tapListeners = new Set<(data: PushData) => void>();

// Safari on an iPhone has no Notification API.
const isSupported = 'Notification' in globalThis;

export const browserNotifications: Omit<PushService, 'getDevice'> = {
  hasPermission: async () => isSupported && Notification.permission === 'granted',
  async requestPermission() {
    if (isSupported) await Notification.requestPermission();
  },
  // A page cannot open the browser's settings, so it prompts if it still may, or says where they are.
  async openSettings() {
    await this.requestPermission();
    if (await this.hasPermission()) location.reload();
    else alert('Allow notifications in the site settings, left of the address bar, then reload.');
  },
  watchTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};

export function showBrowserNotification(title: string, body: string, data: PushData): void {
  const notification = new Notification(title, { body });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    for (const onTap of tapListeners) onTap(data);
  });
}
