import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguagePreference } from '../../i18n/language';
import { useSession } from '../../session';
import { ConfirmationSheet } from '../../ui/confirmation';
import { layout } from '../../ui/layout';
import { sizes, useColors } from '../../ui/theme';
import { ToastProvider } from '../../ui/toast';
import { PushListener } from '../reminders/push-listener';
import { AppStack } from './app-stack';
import { RequireSupportedVersion } from './require-supported-version';

// Otherwise the splash screen would give way to a blank one while the device state loads.
void SplashScreen.preventAutoHideAsync();

/** Whether the session, the language and the cached responses have been read from the device. */
function useIsDeviceStateLoaded(): boolean {
  const isRestoringCache = useIsRestoring();
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  useEffect(() => {
    async function loadStores() {
      await useSession.persist.rehydrate();
      await useLanguagePreference.persist.rehydrate();
      setAreStoresLoaded(true);
    }
    void loadStores();
  }, []);
  return areStoresLoaded && !isRestoringCache;
}

export function RootLayout() {
  const colors = useColors();
  const isLoaded = useIsDeviceStateLoaded();

  useEffect(() => {
    if (isLoaded) SplashScreen.hide();
  }, [isLoaded]);

  return (
    <ToastProvider>
      <View style={[layout.fill, { backgroundColor: colors.surface }]}>
        <View style={styles.column}>
          {isLoaded && (
            <RequireSupportedVersion>
              <AppStack />
              <PushListener />
            </RequireSupportedVersion>
          )}
        </View>
      </View>
      <ConfirmationSheet />
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.maxScreenWidth, alignSelf: 'center' },
});
