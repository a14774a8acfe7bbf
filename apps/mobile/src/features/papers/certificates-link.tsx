import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

export function CertificatesLink() {
  const { t } = useTranslation('papers');
  return (
    <Button
      variant="secondary"
      icon={FileText}
      label={t('certificates.title')}
      onPress={() => router.push('/certificates')}
    />
  );
}
