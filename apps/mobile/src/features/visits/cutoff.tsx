import { type CalendarDate, getSeoulDate, getSeoulTime } from '@city-gas/rules/calendar';
import { getChangeCutoff } from '@city-gas/rules/visits-schedule';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n/i18n';
import { useFormat } from '../../i18n/use-format';
import { askConfirmation } from '../../ui/confirmation';
import { Text } from '../../ui/text';
import type { BookableDaysQuery } from './queries';

export function CutoffNotice({ date }: { date: CalendarDate }) {
  const { t } = useTranslation('visits');
  const format = useFormat();
  const cutoff = getChangeCutoff(date);
  return (
    <Text variant="caption" color="textMuted">
      {t('cutoff.notice', { date: format.date(getSeoulDate(cutoff)), time: getSeoulTime(cutoff) })}
    </Text>
  );
}

/** Uses the server's verdict, because the phone's clock may be wrong. */
export function isPastCutoff(days: BookableDaysQuery, date?: CalendarDate): boolean {
  return days.data?.items.find((day) => day.date === date)?.isChangeable === false;
}

export function confirmLateBooking(): Promise<boolean> {
  return askConfirmation({
    title: i18n.t('visits:cutoff.warningTitle'),
    message: i18n.t('visits:cutoff.warningMessage'),
    confirmLabel: i18n.t('visits:cutoff.warningConfirm'),
  });
}
