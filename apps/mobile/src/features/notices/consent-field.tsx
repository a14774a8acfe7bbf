import type { TermsSummary } from '@city-gas/contract/features/notices';
import { getArticleTitle } from '@city-gas/rules/notices';
import { router } from 'expo-router';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxField } from '../../forms/checkbox-field';
import type { BoundFieldProps } from '../../forms/field';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { layout, useIsNarrow } from '../../ui/layout';

/** A checkbox for agreeing to `terms`, with a button that opens their text. */
export function ConsentField<Values extends FieldValues>({
  terms,
  ...fieldProps
}: Omit<BoundFieldProps<Values>, 'label'> & { terms: TermsSummary }) {
  const { t } = useTranslation('notices');
  const title = getArticleTitle(terms, useLanguage());
  const isSideBySide = !useIsNarrow();
  return (
    <View style={isSideBySide && [layout.row, { alignItems: 'flex-start' }]}>
      <View style={isSideBySide && layout.fill}>
        <CheckboxField {...fieldProps} label={title} />
      </View>
      <Button
        variant="link"
        label={t('terms.read')}
        accessibleName={`${t('terms.read')}: ${title}`}
        onPress={() => router.push(`/terms/${terms.id}`)}
      />
    </View>
  );
}
