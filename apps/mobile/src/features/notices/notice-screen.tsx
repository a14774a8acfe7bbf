import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ArticleView } from './article-view';
import { useNotice } from './queries';

export function NoticeScreen() {
  const { t } = useTranslation('notices');
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotice(id);
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {(notice) => <ArticleView article={notice} caption={format.dayOf(notice.publishedAt)} />}
      </QueryView>
    </Screen>
  );
}
