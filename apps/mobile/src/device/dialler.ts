import { Linking } from 'react-native';

/** Rejects on a device that cannot place calls. */
export async function openDialler(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone}`);
}
