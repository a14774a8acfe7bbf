import { Linking } from 'react-native';

/** Rejects on a device that cannot place calls. */
export async function openDialler(phone: string): Promise<void> {
  const url = `tel:${phone}`;
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS also rejects when the user cancels its call prompt.
    if (!(await Linking.canOpenURL(url))) throw error;
  }
}
