import { splitIntoInstalments } from '@city-gas/rules/requests';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';

export function InstalmentSchedule({
  amountKrw,
  instalmentCount,
}: {
  amountKrw: number;
  instalmentCount: number;
}) {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const { firstKrw, laterKrw } = splitIntoInstalments(amountKrw, instalmentCount);
  return (
    <Banner
      message={t(firstKrw === laterKrw ? 'instalment.evenSchedule' : 'instalment.schedule', {
        first: format.won(firstKrw),
        later: format.won(laterKrw),
      })}
    />
  );
}
