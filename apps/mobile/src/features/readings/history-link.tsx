import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

export function HistoryLink() {
  const { t } = useTranslation('readings');
  return (
    <Button
      variant="link"
      label={t('history.title')}
      onPress={() => router.push('/readings/history')}
    />
  );
}
