import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './icon';
import { sizes } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={{
        width: sizes.target,
        height: sizes.target,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}
