import type { ServiceRequest } from '@city-gas/contract/features/requests';
import { bankNames } from '@city-gas/rules/banks';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { DigitWheels } from '../../ui/digit-wheels';
import { Panel, Section } from '../../ui/layout';
import { DetailRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { InstalmentSchedule } from './instalment-schedule';

export function RequestDetails({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation(['requests', 'readings', 'general']);
  const language = useLanguage();
  const format = useFormat();
  const { amountKrw, bank, holderName, instalmentCount, paymentDay, readingValue, previousValue } =
    request;
  return (
    <Section title={t('details.content')}>
      <Panel>
        {amountKrw !== null && (
          <DetailRow label={t('details.amount')} value={format.won(amountKrw)} />
        )}
        {bank !== null && (
          <DetailRow
            label={t('details.account')}
            value={`${bankNames[bank][language]} ${request.accountMasked}`}
          />
        )}
        {holderName !== null && (
          <DetailRow label={t('general:bankAccount.holderName')} value={holderName} />
        )}
        {instalmentCount !== null && (
          <DetailRow
            label={t('details.count')}
            value={t('instalment.countChoice', { instalmentCount })}
          />
        )}
        {paymentDay !== null && (
          <DetailRow
            label={t('details.day')}
            value={t('instalment.dayChoice', { day: paymentDay })}
          />
        )}
        {previousValue !== null && (
          <DetailRow label={t('readings:previous')} value={<DigitWheels value={previousValue} />} />
        )}
        {readingValue !== null && (
          <DetailRow label={t('readings:value')} value={<DigitWheels value={readingValue} />} />
        )}
        <DetailRow label={t('details.customerNo')} value={request.customerNo} />
        <DetailRow label={t('details.createdAt')} value={format.dateTime(request.createdAt)} />
        {request.body !== null && (
          <DetailRow label={t('details.body')} value={<Text>{request.body}</Text>} />
        )}
      </Panel>
      {amountKrw !== null && instalmentCount !== null && (
        <InstalmentSchedule amountKrw={amountKrw} instalmentCount={instalmentCount} />
      )}
    </Section>
  );
}
