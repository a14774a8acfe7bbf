import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { type Choice, RadioGroup } from '../ui/radio-group';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { type BoundFieldProps, Field, useField } from './field';

/** One of many choices, picked in a sheet. */
export function SelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  choices,
}: BoundFieldProps<Values> & { choices: readonly Choice<string>[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { value, onChange, status } = useField({ form, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choices.find((choice) => choice.value === value)?.label;

  function selectValue(chosenValue: string) {
    onChange(chosenValue);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} {...status}>
      <Touchable
        aria-label={`${label}: ${selectedLabel ?? t('choose')}`}
        onPress={() => setIsOpen(true)}
        style={[
          layout.row,
          layout.control,
          { borderColor: status.error ? colors.danger : colors.outline },
        ]}
      >
        <Text color={selectedLabel ? 'text' : 'textMuted'} style={layout.fill}>
          {selectedLabel ?? t('choose')}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioGroup
          label={label}
          choices={choices}
          columnCount={2}
          value={value}
          onChange={selectValue}
        />
      </Sheet>
    </Field>
  );
}
