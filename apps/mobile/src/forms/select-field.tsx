import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { type Choice, RadioGroup } from '../ui/radio-group';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { type BoundFieldProps, Field } from './field';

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
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choices.find((choice) => choice.value === field.value)?.label;

  function selectValue(value: string) {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${selectedLabel ?? t('choose')}`}
        onPress={() => setIsOpen(true)}
        style={[
          layout.row,
          layout.control,
          { borderColor: fieldState.error ? colors.danger : colors.outline },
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
          value={field.value}
          onChange={selectValue}
        />
      </Sheet>
    </Field>
  );
}
