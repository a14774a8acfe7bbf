import type { Link } from '@city-gas/contract/features/links';
import { sumOwedKrw } from '@city-gas/rules/pay';
import { requestKindNames, requestKinds } from '@city-gas/rules/requests';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { QueryView } from '../../ui/query-view';
import { List, ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { useBalance } from '../bills/queries';
import { RequireLink } from '../links/require-link';
import { useMeterStatus } from '../readings/queries';
import { WindowStatus } from '../readings/window-status';
import { InstalmentForm } from './instalment-form';
import { MeterReviewForm } from './meter-review-form';
import { RefundForm } from './refund-form';

interface KindScreenProps {
  link: Link;
  title: string;
}

function RefundScreen(props: KindScreenProps) {
  const balance = useBalance(props.link.customerNo);
  if (balance.data) return <RefundForm {...props} creditKrw={balance.data.creditKrw} />;
  return (
    <Screen title={props.title}>
      <QueryView query={balance}>{() => null}</QueryView>
    </Screen>
  );
}

function InstalmentScreen(props: KindScreenProps) {
  const { t } = useTranslation('requests');
  const balance = useBalance(props.link.customerNo);
  const owedKrw = sumOwedKrw(balance.data?.owedBills ?? []);
  if (owedKrw > 0) return <InstalmentForm {...props} owedKrw={owedKrw} />;
  return (
    <Screen title={props.title}>
      <QueryView query={balance}>
        {() => (
          <StatusMessage
            tone="success"
            title={t('instalment.nothingOwed')}
            message={t('instalment.nothingOwedMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function MeterReviewScreen(props: KindScreenProps) {
  const query = useMeterStatus(props.link.customerNo);
  if (query.data?.refusal === null) return <MeterReviewForm {...props} meter={query.data} />;
  return (
    <Screen title={props.title}>
      <QueryView query={query}>{(meter) => <WindowStatus meter={meter} />}</QueryView>
    </Screen>
  );
}

const screensByKind = {
  refund: RefundScreen,
  instalment: InstalmentScreen,
  meterReview: MeterReviewScreen,
};

// A meter review is offered by Self-reading, where the value that it disputes is shown.
const offeredKinds = [
  { kind: 'refund', icon: HandCoins },
  { kind: 'instalment', icon: CalendarRange },
] as const;

function KindChooser() {
  const { t } = useTranslation('requests');
  const language = useLanguage();
  return (
    <Screen title={t('chooseKind')}>
      <List>
        {offeredKinds.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={requestKindNames[kind][language]}
            subtitle={t(`${kind}.summary`)}
            onPress={() => router.push(`/requests/new?kind=${kind}`)}
          />
        ))}
      </List>
    </Screen>
  );
}

export function NewRequestScreen() {
  const language = useLanguage();
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = requestKinds.find((candidate) => candidate === params.kind);
  if (!kind) return <KindChooser />;
  const KindScreen = screensByKind[kind];
  const title = requestKindNames[kind][language];
  return (
    <RequireLink title={title}>{(link) => <KindScreen link={link} title={title} />}</RequireLink>
  );
}
