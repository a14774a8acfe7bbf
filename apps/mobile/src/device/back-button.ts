import { BackHandler } from 'react-native';

/** Replaces the action of Android's Back button with `onBack`. Returns the unsubscribe function. */
export function interceptBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
