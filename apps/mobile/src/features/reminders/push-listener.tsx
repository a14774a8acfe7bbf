import type { ApiClient } from '@city-gas/contract/client';
import { useEffect } from 'react';
import { useApi } from '../../api/use-api';
import { useIsOnline } from '../../api/use-is-online';
import type { PushService } from '../../device/push-service';
import { cacheStorage } from '../../device/storage';
import { useServices } from '../../services';
import { useSession } from '../../session';
import { openNotification } from './open-notification';
import { promptForPermissionOnce, useHasPushPermission } from './push-permission';

const REGISTERED_STORAGE_KEY = 'isRegisteredForPush';

async function registerDevice(api: ApiClient, pushService: PushService): Promise<void> {
  await cacheStorage.setItem(REGISTERED_STORAGE_KEY, 'true');
  await api('POST /devices', { body: await pushService.getDevice() });
}

async function unregisterDevice(api: ApiClient): Promise<void> {
  if (!(await cacheStorage.getItem(REGISTERED_STORAGE_KEY))) return;
  await api('DELETE /devices/current');
  await cacheStorage.removeItem(REGISTERED_STORAGE_KEY);
}

function DeviceRegistration({ pushService }: { pushService: PushService }) {
  const api = useApi();
  const isOnline = useIsOnline();
  const hasPermission = useHasPushPermission(pushService);

  useEffect(() => void promptForPermissionOnce(pushService), [pushService]);

  useEffect(() => {
    if (hasPermission === undefined || !isOnline) return;
    const update = hasPermission ? registerDevice(api, pushService) : unregisterDevice(api);
    // A failure is retried on the next launch or reconnection. The other channels work meanwhile.
    update.catch(() => {});
  }, [api, pushService, hasPermission, isOnline]);

  return null;
}

/** Opens the screen of a tapped notification, and registers the device for each new session. */
export function PushListener() {
  const { pushService } = useServices();
  const token = useSession((session) => session.token);
  useEffect(() => pushService?.watchTaps(openNotification), [pushService]);
  return pushService && token ? <DeviceRegistration key={token} pushService={pushService} /> : null;
}
