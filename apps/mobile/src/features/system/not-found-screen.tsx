import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { goHome, Screen } from '../../ui/screen';

export function NotFoundScreen() {
  const { t } = useTranslation(['system', 'general']);
  return (
    <Screen
      title={t('notFound.title')}
      subtitle={t('notFound.message')}
      footer={<Button label={t('general:goHome')} onPress={goHome} />}
    />
  );
}
