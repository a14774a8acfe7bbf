import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../api/query-client';
import type { PushService } from '../../device/push-service';
import { preferenceStorage } from '../../device/storage';

const QUERY_KEY = ['pushPermission'];
const PROMPTED_STORAGE_KEY = 'hasPromptedForPush';

/** `undefined` until it is known. It is read again when the app returns from the system settings. */
export function useHasPushPermission(pushService: PushService): boolean | undefined {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushService.hasPermission(),
    networkMode: 'always',
  }).data;
}

/** Prompts once for each installation. After a refusal only the settings screen mentions push. */
export async function promptForPermissionOnce(pushService: PushService): Promise<void> {
  if (await preferenceStorage.getItem(PROMPTED_STORAGE_KEY)) return;
  await pushService.requestPermission();
  await preferenceStorage.setItem(PROMPTED_STORAGE_KEY, 'true');
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
