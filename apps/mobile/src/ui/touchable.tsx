import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
    />
  );
}
