import type { Link } from '@city-gas/contract/features/links';
import type { ServiceRequest } from '@city-gas/contract/features/requests';
import { requestKindNames, requestStateNames } from '@city-gas/rules/requests';
import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { PagedList } from '../../ui/query-view';
import { ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';
import { useRequests } from './queries';
import { stateTones } from './state-tones';

function RequestRow({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation('requests');
  const language = useLanguage();
  const format = useFormat();
  const { id, kind, state, amountKrw } = request;
  const date = format.dayOf(request.createdAt);
  return (
    <ListRow
      title={requestKindNames[kind][language]}
      subtitle={request.hasUnseenUpdate ? t('unseen', { date }) : date}
      value={amountKrw === null ? undefined : format.won(amountKrw)}
      badge={<Badge tone={stateTones[state]} label={requestStateNames[state][language]} />}
      onPress={() => router.push(`/requests/${id}`)}
    />
  );
}

function LinkedRequestsScreen({ link }: { link: Link }) {
  const { t } = useTranslation('requests');
  const requests = useRequests(link.customerNo);
  return (
    <Screen
      title={t('title')}
      subtitle={getLinkLabel(link)}
      isFooterFirst
      footer={<Button label={t('create')} onPress={() => router.push('/requests/new')} />}
    >
      <PagedList
        query={requests}
        renderItem={(request) => <RequestRow request={request} />}
        emptyState={
          <StatusMessage icon={FilePenLine} title={t('empty')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}

export function RequestsScreen() {
  const { t } = useTranslation('requests');
  return (
    <RequireLink title={t('title')}>{(link) => <LinkedRequestsScreen link={link} />}</RequireLink>
  );
}
