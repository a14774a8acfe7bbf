import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import { useFormat } from '../../i18n/use-format';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ArticleView } from './article-view';

export function TermsScreen() {
  const { t } = useTranslation('notices');
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /terms/:id', { params: { id } });
  return (
    <Screen title={t('terms.title')}>
      <QueryView query={query}>
        {(terms) => (
          <ArticleView
            article={terms}
            caption={t('terms.caption', {
              version: terms.version,
              date: format.fullDate(terms.effectiveOn),
            })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
