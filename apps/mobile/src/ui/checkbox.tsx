import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { layout } from './layout';
import { RowText } from './rows';
import { radius, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  description?: string;
  /** Opposite the label, such as an amount. */
  value?: string;
  /** Opposite the description. */
  badge?: ReactNode;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  description,
  value,
  badge,
  isChecked,
  isDisabled,
  onChange,
}: CheckboxProps) {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      // Only the box of a disabled row is greyed, so that its text stays readable.
      style={[layout.row, styles.row, isDisabled && { opacity: 1 }]}
    >
      <View
        style={[
          styles.box,
          isChecked
            ? { backgroundColor: colors.text, borderColor: colors.text }
            : { borderColor: colors.outline },
          isDisabled && { backgroundColor: colors.rule, borderColor: colors.rule },
        ]}
      >
        {isChecked && <Icon icon={Check} color="background" size={22} />}
      </View>
      <RowText title={label} subtitle={description} value={value} badge={badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, paddingVertical: spacing.medium },
  box: {
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: radius.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
