import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useApiQuery } from '../../api/use-api-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

export function WebsitePasswordBanner() {
  const { t } = useTranslation('accounts');
  const config = useApiQuery('GET /app-config', {}).data;
  return (
    <Banner message={t('errors.passwordManagedByWebsite')}>
      {config && (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('openWebsite')}
          onPress={() => Linking.openURL(config.websiteUrl)}
        />
      )}
    </Banner>
  );
}
