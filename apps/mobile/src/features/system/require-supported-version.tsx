import { isVersionOlder } from '@city-gas/rules/versions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useApiQuery } from '../../api/use-api-query';
import { buildSettings } from '../../build-settings';
import { useIsSignedIn } from '../../session';
import { Button } from '../../ui/button';
import { FallbackScreen } from './fallback-screen';

function UpdateScreen() {
  const { t } = useTranslation('system');
  const { storeUrl } = buildSettings;
  const label = t(Platform.OS === 'ios' ? 'update.openAppStore' : 'update.openPlayStore');
  return (
    <FallbackScreen
      title={t('update.title')}
      message={t('update.message')}
      footer={storeUrl && <Button label={label} onPress={() => Linking.openURL(storeUrl)} />}
    />
  );
}

/** Renders `children` unless the app is known to be too old, so that starting needs no network. */
export function RequireSupportedVersion({ children }: { children: ReactNode }) {
  // Signing out removes every query. Rendering again subscribes to the new one.
  useIsSignedIn();
  const config = useApiQuery('GET /app-config', {}, { isPersisted: true }).data;
  const isOutdated = config && isVersionOlder(buildSettings.version, config.minimumAppVersion);
  return isOutdated ? <UpdateScreen /> : children;
}
