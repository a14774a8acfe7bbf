import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  // In a browser, Pressable handles the space bar only for the button role.
  const needsSpaceHandler = Platform.OS === 'web' && role !== 'button' && !props.disabled;
  const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) props.onPress?.();
  };

  return (
    <Pressable
      {...props}
      role={role}
      onKeyDown={needsSpaceHandler ? pressOnSpace : undefined}
      style={({ pressed }) => [(pressed || props.disabled) && { opacity: 0.55 }, style]}
    />
  );
}
