import { type VisitType, visitTypeNames, visitTypes } from '@city-gas/rules/visits';
import { router, useLocalSearchParams } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flame from 'lucide-react-native/icons/flame';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { List, ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { BookingSteps } from './booking-steps';
import { RequireOpenContract } from './require-open-contract';

const typeIcons: Record<VisitType, LucideIcon> = {
  moveIn: LogIn,
  moveOut: LogOut,
  safetyCheck: ShieldCheck,
  supplyStop: CirclePause,
  supplyRestart: Flame,
};

function TypeStep() {
  const { t } = useTranslation('visits');
  const language = useLanguage();
  return (
    <Screen title={t('chooseType')}>
      <List>
        <ListRow
          icon={Truck}
          title={t('moving.title')}
          subtitle={t('moving.subtitle')}
          onPress={() => router.push('/moving')}
        />
        {visitTypes.map((type) => (
          <ListRow
            key={type}
            icon={typeIcons[type]}
            title={visitTypeNames[type][language]}
            subtitle={t(`types.${type}`)}
            onPress={() => router.push(`/visits/new?type=${type}`)}
          />
        ))}
      </List>
    </Screen>
  );
}

export function NewVisitScreen() {
  const language = useLanguage();
  const params = useLocalSearchParams<{ type?: string }>();
  const type = visitTypes.find((candidate) => candidate === params.type);
  if (!type) return <TypeStep />;
  if (type === 'moveIn') return <BookingSteps type={type} />;
  return (
    <RequireOpenContract title={visitTypeNames[type][language]}>
      {(link) => <BookingSteps type={type} link={link} />}
    </RequireOpenContract>
  );
}
