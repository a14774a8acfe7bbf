import type { Visit } from '@city-gas/contract/features/visits';
import {
  formatSlotHours,
  formatVisitTime,
  type VisitState,
  visitStateNames,
  type VisitTime,
  type VisitType,
  visitTypeNames,
} from '@city-gas/rules/visits';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Panel } from '../../ui/layout';
import { DetailRow, ListRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tones';

const stateTones: Record<VisitState, Tone> = {
  requested: 'warning',
  changed: 'warning',
  confirmed: 'success',
  done: 'success',
  cancelled: 'neutral',
};

export function VisitStateBanner({ state }: { state: VisitState }) {
  const { t } = useTranslation('visits');
  const title = visitStateNames[state][useLanguage()];
  return <Banner tone={stateTones[state]} title={title} message={t(`states.${state}`)} />;
}

export function VisitPanel({
  type,
  address,
  ...time
}: VisitTime & { type: VisitType; address?: string }) {
  const language = useLanguage();
  return (
    <Panel>
      <Text variant="heading">{formatVisitTime(time, language)}</Text>
      <DetailRow label={visitTypeNames[type][language]} value={formatSlotHours(time.slot)} />
      {address ? <Text>{address}</Text> : null}
    </Panel>
  );
}

/** Opens the visit's screen. */
export function VisitRow({ visit }: { visit: Visit }) {
  const language = useLanguage();
  return (
    <ListRow
      title={`${visitTypeNames[visit.type][language]} · ${formatVisitTime(visit, language)}`}
      subtitle={visit.address}
      badge={
        <Badge tone={stateTones[visit.state]} label={visitStateNames[visit.state][language]} />
      }
      onPress={() => router.push(`/visits/${visit.id}`)}
    />
  );
}
