import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ScreenLink } from '../../ui/screen-link';

export function CertificatesLink() {
  const { t } = useTranslation('papers');
  return <ScreenLink icon={FileText} title={t('certificates.title')} path="/certificates" />;
}
