import type { Link } from '@city-gas/contract/features/links';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { ScreenLink } from '../../ui/screen-link';
import { ForecastLink } from '../insights/forecast-link';

export function RelatedLinks({ link }: { link: Link }) {
  const { t } = useTranslation('readings');
  return (
    <Column gap="small">
      {!link.hasEnded && <ForecastLink />}
      <ScreenLink icon={Gauge} title={t('history.title')} path="/readings/history" />
    </Column>
  );
}
