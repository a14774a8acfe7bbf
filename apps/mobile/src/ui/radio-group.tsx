import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useLanguage } from '../i18n/language';
import { Icon } from './icon';
import { Grid, layout, useHasLargeText, useScaledWidth } from './layout';
import { RowText } from './rows';
import { spacing, useColors } from './theme';
import { Touchable } from './touchable';

/** Below this scaled width the longest labels would break mid-word, so a column is dropped. */
const minWidthForAllColumns = { ko: 330, en: 385 };

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  badge?: ReactNode;
  isDisabled?: boolean;
}

interface RadioGroupProps<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  columnCount?: number;
}

export function RadioGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
  columnCount = 1,
}: RadioGroupProps<Value>) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const shouldDropColumn = useScaledWidth() < minWidthForAllColumns[useLanguage()];
  const fittingColumnCount = shouldDropColumn ? Math.max(columnCount - 1, 1) : columnCount;
  return (
    <Grid role="radiogroup" aria-label={label} columnCount={fittingColumnCount}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            disabled={choice.isDisabled}
            onPress={() => onChange(choice.value)}
            style={[
              layout.row,
              layout.control,
              { flexGrow: 1, gap: spacing.small, borderWidth: 2 },
              hasLargeText && { paddingHorizontal: spacing.small },
              isSelected
                ? { borderColor: colors.text, backgroundColor: colors.warningTint }
                : { borderColor: colors.surface, backgroundColor: colors.surface },
            ]}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'text' : 'outline'}
            />
            <RowText title={choice.label} subtitle={choice.description} badge={choice.badge} />
          </Touchable>
        );
      })}
    </Grid>
  );
}
