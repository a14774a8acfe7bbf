import type { Visit } from '@city-gas/contract/features/visits';
import { isVisitOpen, visitTypeNames } from '@city-gas/rules/visits';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../api/use-api-query';
import { useFileShare } from '../../api/use-file-share';
import { SubmitButton } from '../../forms/submit-button';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { DigitWheels } from '../../ui/digit-wheels';
import { Icon } from '../../ui/icon';
import { Column, layout, Panel, Section, useHasLargeText } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { DetailRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ServiceCentreButton } from '../centres/service-centre-button';
import { CutoffNotice } from './cutoff';
import { useRouteVisit } from './queries';
import { VisitActions } from './visit-actions';
import { VisitPanel, VisitStateBanner } from './visit-summary';

function TechnicianSection({ technician }: Pick<Visit, 'technician'>) {
  const { t } = useTranslation('visits');
  const hasLargeText = useHasLargeText();
  return (
    <Section title={t('technician.title')}>
      {technician && (
        <Panel accessible style={layout.row}>
          {!hasLargeText && <Icon icon={IdCard} size={40} />}
          <View style={layout.fill}>
            <Text variant="title">{technician.name}</Text>
            <Text>{t('technician.staffNo', technician)}</Text>
          </View>
        </Panel>
      )}
      <Text variant="caption">{t(technician ? 'technician.advice' : 'technician.unassigned')}</Text>
    </Section>
  );
}

function NewNumber({ customerNo }: { customerNo: string }) {
  const { t } = useTranslation('visits');
  // `useLinks` would not refetch, and completing the move-in has added a link on the server.
  const links = useApiQuery('GET /links', {}, { isPersisted: true });
  const isUnlinked =
    !links.isFetching && links.data?.items.every((link) => link.customerNo !== customerNo);
  return (
    <>
      <DetailRow label={t('newCustomerNo')} value={customerNo} />
      {isUnlinked && <Button label={t('linkNewNumber')} onPress={() => router.push('/links')} />}
    </>
  );
}

function AddToCalendarButton({ visit }: { visit: Visit }) {
  const { t } = useTranslation('visits');
  const language = useLanguage();
  const sharing = useFileShare('GET /visits/:id/calendar', {
    fileName: `visit-${visit.date}.ics`,
    mimeType: 'text/calendar',
  });
  return (
    <SubmitButton
      submission={sharing}
      icon={CalendarPlus}
      label={t('addToCalendar')}
      onPress={() => sharing.share({ params: { id: visit.id }, query: { language } })}
    />
  );
}

function VisitDetails({ visit }: { visit: Visit }) {
  const { t } = useTranslation('visits');
  const { state, note, cancelReason, handoverReading, customerNo } = visit;
  const isPastCutoff = isVisitOpen(state) && !visit.isChangeable;
  return (
    <>
      <VisitStateBanner state={state} />
      <VisitPanel {...visit} />
      {note ? <DetailRow label={t('note')} value={note} /> : null}
      {cancelReason ? <DetailRow label={t('cancelReason')} value={cancelReason} /> : null}
      {handoverReading !== null && (
        <DetailRow label={t('handoverReading')} value={<DigitWheels value={handoverReading} />} />
      )}
      {visit.type === 'moveIn' && customerNo ? <NewNumber customerNo={customerNo} /> : null}
      {state === 'confirmed' && <TechnicianSection technician={visit.technician} />}
      <Column>
        <VisitActions visit={visit} />
        {visit.isChangeable && <CutoffNotice date={visit.date} />}
        {!isPastCutoff && <ServiceCentreButton centre={visit.centre} />}
      </Column>
    </>
  );
}

export function VisitScreen() {
  const { t } = useTranslation('visits');
  const language = useLanguage();
  const query = useRouteVisit();
  const visit = query.data;
  return (
    <Screen
      title={visit ? visitTypeNames[visit.type][language] : t('title')}
      footer={visit?.state === 'confirmed' && <AddToCalendarButton visit={visit} />}
    >
      <QueryView query={query}>{(data) => <VisitDetails visit={data} />}</QueryView>
    </Screen>
  );
}
