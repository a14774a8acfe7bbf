import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// The iOS Keychain survives uninstalling and AsyncStorage does not. Without this marker, a secure
// item belongs to an earlier installation.
const INSTALLATION_MARKER_KEY = 'hasSecureItems';

/** The iOS Keychain, or storage encrypted with the Android Keystore. */
export const secureStorage = {
  async getItem(key: string) {
    if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) return SecureStore.getItemAsync(key);
    await SecureStore.deleteItemAsync(key);
    return null;
  },
  async setItem(key: string, value: string) {
    await SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  removeItem: (key: string) => SecureStore.deleteItemAsync(key),
};

export const cacheStorage = AsyncStorage;
export const preferenceStorage = AsyncStorage;
