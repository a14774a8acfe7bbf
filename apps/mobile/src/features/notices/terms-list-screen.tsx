import { getArticleTitle } from '@city-gas/rules/notices';
import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '../../api/use-api-query';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { PagedList } from '../../ui/query-view';
import { ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';

const statusTones = { upcoming: 'warning', current: 'success', superseded: 'neutral' } as const;

export function TermsListScreen() {
  const { t } = useTranslation('notices');
  const language = useLanguage();
  const format = useFormat();
  const query = useApiPages('GET /terms', { query: {} });
  return (
    <Screen title={t('terms.title')}>
      <PagedList
        query={query}
        emptyState={
          <StatusMessage
            icon={ScrollText}
            title={t('terms.emptyTitle')}
            message={t('emptyMessage')}
          />
        }
        renderItem={(terms) => (
          <ListRow
            title={getArticleTitle(terms, language)}
            subtitle={format.fullDate(terms.effectiveOn)}
            badge={
              <Badge tone={statusTones[terms.status]} label={t(`terms.statuses.${terms.status}`)} />
            }
            onPress={() => router.push(`/terms/${terms.id}`)}
          />
        )}
      />
    </Screen>
  );
}
