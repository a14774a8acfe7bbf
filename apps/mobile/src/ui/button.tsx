import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { layout, useHasLargeText } from './layout';
import { Text } from './text';
import { type ColorName, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

interface ButtonColors {
  color: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const variants: Record<ButtonVariant, ButtonColors> = {
  primary: { color: 'onAccent', fill: 'accent', border: 'accent' },
  secondary: { color: 'text', border: 'outline' },
  danger: { color: 'danger', fill: 'dangerTint', border: 'danger' },
  link: { color: 'text' },
};

// Grey instead of dimmed, because the label of a disabled button says what to do first.
const disabledColors: ButtonColors = { color: 'textMuted', fill: 'surface', border: 'surface' };

export interface ButtonProps {
  label: string;
  onPress?: () => unknown;
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For screen readers, when `label` alone is ambiguous. It must contain `label`. */
  accessibleName?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  accessibleName,
}: ButtonProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { color, fill, border } = isDisabled ? disabledColors : variants[variant];
  return (
    <Touchable
      onPress={() => void onPress?.()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibleName}
      style={[
        styles.button,
        border && [layout.control, { borderColor: colors[border] }],
        fill && { backgroundColor: colors[fill] },
        isDisabled && { opacity: 1 },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && !hasLargeText && <Icon icon={icon} color={color} />}
      <Text
        isBold={variant !== 'link'}
        color={color}
        align="center"
        style={variant === 'link' && styles.linkLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  linkLabel: { textDecorationLine: 'underline' },
});
