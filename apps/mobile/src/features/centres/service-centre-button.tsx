import type { Centre } from '@city-gas/contract/features/centres';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../ui/call-button';

export function ServiceCentreButton({ centre }: { centre: Pick<Centre, 'name' | 'phone'> }) {
  const { t } = useTranslation('centres');
  return <CallButton label={t('call', { name: centre.name })} phone={centre.phone} />;
}
