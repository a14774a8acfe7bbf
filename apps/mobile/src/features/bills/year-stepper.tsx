import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

interface YearStepperProps {
  year: number;
  /** In ascending order. */
  years: number[];
  onChange: (year: number) => void;
}

export function YearStepper({ year, years, onChange }: YearStepperProps) {
  const { t } = useTranslation('bills');
  const earlierYear = years.findLast((candidate) => candidate < year) ?? year;
  const laterYear = years.find((candidate) => candidate > year) ?? year;
  return (
    <View style={[layout.row, { marginVertical: -spacing.medium }]}>
      <Text variant="heading" headingLevel={2} aria-live="polite" style={layout.fill}>
        {t('year.name', { year })}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t('year.previous')}
        isDisabled={earlierYear === year}
        onPress={() => onChange(earlierYear)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('year.next')}
        isDisabled={laterYear === year}
        onPress={() => onChange(laterYear)}
      />
    </View>
  );
}
