import { getArticleTitle } from '@city-gas/rules/notices';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { PagedList } from '../../ui/query-view';
import { ListRow } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { StatusMessage } from '../../ui/status-message';
import { useNotices } from './queries';

export function NoticesScreen() {
  const { t } = useTranslation('notices');
  const language = useLanguage();
  const format = useFormat();
  const query = useNotices();
  return (
    <Screen title={t('title')}>
      <PagedList
        query={query}
        emptyState={
          <StatusMessage icon={Megaphone} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
        renderItem={(notice) => (
          <ListRow
            title={getArticleTitle(notice, language)}
            subtitle={format.dayOf(notice.publishedAt)}
            onPress={() => router.push(`/notices/${notice.id}`)}
          />
        )}
      />
    </Screen>
  );
}
