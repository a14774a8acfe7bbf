import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createKeyHandler } from '../device/control-keys';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onKeyDown={props.disabled ? undefined : createKeyHandler(role, props.onPress)}
      style={({ pressed }) => [(pressed || props.disabled) && { opacity: 0.55 }, style]}
    />
  );
}
