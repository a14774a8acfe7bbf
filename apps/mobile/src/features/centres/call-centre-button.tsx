import { useTranslation } from 'react-i18next';
import { CallButton } from '../../ui/call-button';
import { useCentres } from './queries';

export function CallCentreButton() {
  const { t } = useTranslation('centres');
  const phone = useCentres().data?.callCentrePhone;
  return phone ? <CallButton label={t('callCentre.call')} phone={phone} /> : null;
}
