import { addDays, getSeoulDate } from '@city-gas/rules/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../forms/select-field';
import { SubmitButton } from '../../forms/submit-button';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CallButton } from '../../ui/call-button';
import { goBack, Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { ReportFields } from './report-fields';
import { type ReportForm, useReportForm } from './use-report-form';

const DATE_CHOICE_COUNT = 60;
/** The national excavation centre. */
const EOCS_PHONE = '16440001';

function StartDateField({ form }: { form: ReportForm }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const [today] = useState(() => getSeoulDate(new Date()));
  const choices = Array.from({ length: DATE_CHOICE_COUNT }, (_, dayCount) => {
    const date = addDays(today, dayCount);
    return { value: date, label: dayCount === 0 ? t('today') : format.date(date) };
  });
  return (
    <SelectField
      form={form}
      name="startsOn"
      label={t('startsOn')}
      hint={t('startsOnHint')}
      choices={choices}
    />
  );
}

export function DiggingScreen() {
  const { t } = useTranslation('reports');
  const { form, submission, sendReport, isSent } = useReportForm('digging');

  if (isSent) {
    return (
      <Screen title={t('digging.title')} footer={<Button label={t('done')} onPress={goBack} />}>
        <StatusMessage
          tone="success"
          title={t('digging.sentTitle')}
          message={t('digging.sentMessage')}
        >
          <CallButton label={t('digging.callEocs')} phone={EOCS_PHONE} />
        </StatusMessage>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('digging.title')}
      footer={<SubmitButton submission={submission} label={t('send')} onPress={sendReport} />}
    >
      <Banner message={t('digging.notice')} />
      <ReportFields kind="digging" form={form}>
        <StartDateField form={form} />
      </ReportFields>
    </Screen>
  );
}
