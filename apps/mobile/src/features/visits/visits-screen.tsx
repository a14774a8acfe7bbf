import type { Visit } from '@city-gas/contract/features/visits';
import { isVisitOpen } from '@city-gas/rules/visits';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Column, Section } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { List } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useVisits } from './queries';
import { VisitActions } from './visit-actions';
import { VisitRow } from './visit-summary';

function UpcomingVisits({ visits }: { visits: Visit[] }) {
  const { t } = useTranslation('visits');
  if (visits.length === 0) {
    return (
      <StatusMessage icon={CalendarDays} title={t('empty.title')} message={t('empty.message')} />
    );
  }
  return (
    <List>
      {visits.map((visit) => (
        <Column key={visit.id} gap="small" style={{ paddingBottom: spacing.gutter }}>
          <VisitRow visit={visit} />
          {visit.technician && <Text>{t('technician.summary', visit.technician)}</Text>}
          <VisitActions visit={visit} />
        </Column>
      ))}
    </List>
  );
}

function PastVisits({ visits }: { visits: Visit[] }) {
  const { t } = useTranslation('visits');
  if (visits.length === 0) return null;
  return (
    <Section title={t('history')}>
      <List>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
      </List>
    </Section>
  );
}

export function VisitsScreen() {
  const { t } = useTranslation('visits');
  const query = useVisits();
  const pastVisits = query.data?.items.filter(({ state }) => !isVisitOpen(state)) ?? [];
  return (
    <Screen
      title={t('title')}
      relatedLinks={<PastVisits visits={pastVisits} />}
      footer={<Button label={t('book')} onPress={() => router.push('/visits/new')} />}
    >
      <QueryView query={query}>
        {({ items }) => (
          <UpcomingVisits visits={items.filter(({ state }) => isVisitOpen(state)).reverse()} />
        )}
      </QueryView>
    </Screen>
  );
}
