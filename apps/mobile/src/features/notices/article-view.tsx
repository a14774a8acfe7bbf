import { type Article, getArticleBody, getArticleTitle } from '@city-gas/rules/notices';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { Banner } from '../../ui/banner';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';

export function ArticleView({ article, caption }: { article: Article; caption: string }) {
  const { t } = useTranslation('notices');
  const language = useLanguage();
  // One element for each paragraph lets a screen reader move through a long text.
  const paragraphs = getArticleBody(article, language).split(/\n\s*\n/);
  return (
    <>
      <Panel>
        <Text variant="heading" headingLevel={2}>
          {getArticleTitle(article, language)}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Panel>
      {language === 'en' && !article.bodyEn && <Banner message={t('koreanOnly')} />}
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </>
  );
}
