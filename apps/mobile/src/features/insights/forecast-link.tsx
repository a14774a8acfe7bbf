import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { ScreenLink } from '../../ui/screen-link';

export function ForecastLink() {
  const { t } = useTranslation('insights');
  return <ScreenLink icon={Calculator} title={t('forecast.open')} path="/forecast" />;
}
