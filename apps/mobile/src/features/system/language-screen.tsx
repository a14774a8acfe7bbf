import { useTranslation } from 'react-i18next';
import { chooseLanguage, useLanguage } from '../../i18n/language';
import { RadioGroup } from '../../ui/radio-group';
import { Screen } from '../../ui/screen';

const languageChoices = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageScreen() {
  const { t } = useTranslation('system');
  const language = useLanguage();
  return (
    <Screen title={t('language')}>
      <RadioGroup
        label={t('language')}
        choices={languageChoices}
        value={language}
        onChange={chooseLanguage}
      />
    </Screen>
  );
}
