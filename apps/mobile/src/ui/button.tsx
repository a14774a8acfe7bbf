import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { type ColorName, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const variants: Record<ButtonVariant, { color: ColorName; fill?: ColorName; border?: ColorName }> =
  {
    primary: { color: 'onAccent', fill: 'accent', border: 'accent' },
    secondary: { color: 'text', border: 'outline' },
    danger: { color: 'danger', fill: 'dangerTint', border: 'danger' },
    link: { color: 'text' },
  };

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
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
  const { color, fill, border } = variants[variant];
  return (
    <Touchable
      onPress={() => void onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibleName}
      style={[
        styles.button,
        border && [layout.control, { borderColor: colors[border] }],
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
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
