import type { Link } from '@city-gas/contract/features/links';
import type { Reading } from '@city-gas/contract/features/readings';
import { formatUsage } from '@city-gas/rules/format';
import { readingRejectionTexts, type ReadingState } from '@city-gas/rules/readings';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '../../api/use-api-query';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { DigitWheels } from '../../ui/digit-wheels';
import { Column, layout } from '../../ui/layout';
import { PagedList } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { Tone } from '../../ui/tones';
import { getLinkLabel } from '../links/link-label';
import { RequireLink } from '../links/require-link';

const stateTones: Record<ReadingState, Tone> = {
  submitted: 'warning',
  accepted: 'success',
  rejected: 'danger',
};

function HistoryRow({ reading }: { reading: Reading }) {
  const { t } = useTranslation('readings');
  const language = useLanguage();
  const format = useFormat();
  const { state, usageM3, rejectionReason } = reading;
  return (
    <Column accessible gap="small" style={{ paddingVertical: spacing.medium }}>
      <View style={layout.spread}>
        <Text isBold>{format.dayOf(reading.submittedAt)}</Text>
        <DigitWheels value={reading.value} />
      </View>
      <View style={layout.spread}>
        <Badge tone={stateTones[state]} label={t(`states.${state}`)} />
        {usageM3 !== null && (
          <Text color="textMuted">{t('history.usage', { usage: formatUsage(usageM3) })}</Text>
        )}
      </View>
      {rejectionReason && (
        <Text color="textMuted">{readingRejectionTexts[rejectionReason][language]}</Text>
      )}
    </Column>
  );
}

function LinkedHistoryScreen({ link }: { link: Link }) {
  const { t } = useTranslation('readings');
  const readings = useApiPages('GET /customers/:no/readings', {
    params: { no: link.customerNo },
    query: {},
  });
  return (
    <Screen title={t('history.title')} subtitle={getLinkLabel(link)}>
      <PagedList
        query={readings}
        renderItem={(reading) => <HistoryRow reading={reading} />}
        emptyState={
          <StatusMessage
            icon={Gauge}
            title={t('history.empty')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation('readings');
  return (
    <RequireLink title={t('history.title')}>
      {(link) => <LinkedHistoryScreen link={link} />}
    </RequireLink>
  );
}
