import type { RecoveredAccount } from '@city-gas/contract/features/accounts';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { goBack, Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { Text } from '../../ui/text';
import { WebsitePasswordBanner } from './website-password-banner';

interface FoundAccountsStepProps {
  accounts: RecoveredAccount[];
  onReset: (loginId: string) => void;
  onBack: () => void;
}

export function FoundAccountsStep({ accounts, onReset, onBack }: FoundAccountsStepProps) {
  const { t } = useTranslation('accounts');
  // The server does not know a website account until its first sign-in to the app.
  const mayUseWebsite =
    accounts.length === 0 || accounts.some(({ source }) => source === 'website');
  return (
    <Screen
      title={t('recovery.title')}
      onBack={onBack}
      footer={<Button label={t('recovery.goToSignIn')} onPress={goBack} />}
    >
      {accounts.length === 0 && (
        <StatusMessage title={t('recovery.emptyTitle')} message={t('recovery.emptyMessage')} />
      )}
      {accounts.map(({ source, loginId }) => (
        <Panel key={`${source}:${loginId}`}>
          <Text color="textMuted">{t(`loginIdOf.${source}`)}</Text>
          <Text variant="title" selectable>
            {loginId}
          </Text>
          {source === 'app' && (
            <Button
              variant="secondary"
              label={t('recovery.reset')}
              accessibleName={`${t('recovery.reset')}: ${loginId}`}
              onPress={() => onReset(loginId)}
            />
          )}
        </Panel>
      ))}
      {mayUseWebsite && <WebsitePasswordBanner />}
    </Screen>
  );
}
