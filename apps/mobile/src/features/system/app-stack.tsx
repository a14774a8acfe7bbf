import { Stack } from 'expo-router';
import { useColors } from '../../ui/theme';

export function AppStack() {
  // The navigator's default background is light, and would flash during a transition in dark mode.
  const contentStyle = { backgroundColor: useColors().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} />;
}
