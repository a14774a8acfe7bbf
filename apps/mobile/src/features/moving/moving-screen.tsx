import { type MoveStepKind, moveStepKinds } from '@city-gas/rules/moving';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import LinkIcon from 'lucide-react-native/icons/link';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { List, ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { ScreenLink } from '../../ui/screen-link';
import { Checklist } from './checklist';

const stepIcons: Record<MoveStepKind, LucideIcon> = {
  finalReading: Gauge,
  finalBill: ReceiptText,
  autoDebit: Landmark,
  newNumber: LinkIcon,
};

function Introduction() {
  const { t } = useTranslation('moving');
  return (
    <Screen
      title={t('title')}
      subtitle={t('intro.subtitle')}
      footer={<Button label={t('book')} onPress={() => router.push('/moving/new')} />}
    >
      <List>
        {moveStepKinds.map((kind) => (
          <ListRow
            key={kind}
            icon={stepIcons[kind]}
            title={t(`${kind}.title`)}
            subtitle={t(`intro.${kind}`)}
          />
        ))}
      </List>
    </Screen>
  );
}

export function MovingScreen() {
  const { t } = useTranslation('moving');
  const query = useApiQuery('GET /moves', {});
  if (query.data?.items.length === 0) return <Introduction />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {({ items }) => (
          <>
            {items.map((move) => (
              <Checklist key={move.id} move={move} />
            ))}
            <ScreenLink icon={Truck} title={t('bookAnother')} path="/moving/new" />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
