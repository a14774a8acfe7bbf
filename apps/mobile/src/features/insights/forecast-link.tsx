import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

export function ForecastLink({ variant = 'secondary' }: { variant?: 'secondary' | 'link' }) {
  const { t } = useTranslation('insights');
  return (
    <Button
      variant={variant}
      icon={Calculator}
      label={t('forecast.open')}
      onPress={() => router.push('/forecast')}
    />
  );
}
