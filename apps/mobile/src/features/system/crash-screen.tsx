import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../api/query-client';
import { Button } from '../../ui/button';
import { goHome } from '../../ui/screen';
import { FallbackScreen } from './fallback-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['system', 'general']);

  // A cached response may have caused the crash, and would cause it again, even after a restart.
  function retryWithoutCache() {
    void queryClient.resetQueries();
    return retry();
  }

  function returnHome() {
    goHome();
    return retry();
  }

  return (
    <FallbackScreen
      title={t('crash.title')}
      message={t('crash.message')}
      footer={
        <>
          <Button label={t('general:retry')} onPress={retryWithoutCache} />
          <Button variant="secondary" label={t('general:goHome')} onPress={returnHome} />
        </>
      }
    />
  );
}
