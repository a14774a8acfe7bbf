import type { PressableProps, Role } from 'react-native';

/** A phone's system operates controls from a hardware keyboard itself. */
export function createKeyHandler(_role: Role, _onPress?: () => void): PressableProps['onKeyDown'] {
  return undefined;
}
