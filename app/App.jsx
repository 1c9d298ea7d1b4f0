import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { AppStoreContext } from './hooks/useAppStore';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createCacheStorage } from './services/cacheStorage';
import { createAppStore } from './stores/createAppStore';
import { Color } from './theme';

const FONTS = { Manrope_500Medium, Manrope_700Bold, ...Ionicons.font };

export function App({ client, crashReporter }) {
  const [appStore] = useState(() => createAppStore({ client, cacheStorage: createCacheStorage() }));
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = hasFonts || fontError !== null;

  useEffect(() => {
    appStore.actions.restoreSession();
  }, [appStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // If cached data caused the error, it would otherwise recur at every start.
  function handleRenderError(error) {
    crashReporter.recordError(error);
    appStore.actions.clearCache();
  }

  return (
    <AppStoreContext value={appStore}>
      <I18nextProvider i18n={i18n}>
        <AppFrame>
          <ErrorBoundary onError={handleRenderError}>{isReady && <RootNavigator />}</ErrorBoundary>
          <ToastHost />
        </AppFrame>
      </I18nextProvider>
    </AppStoreContext>
  );
}

/** Keeps every screen clear of the notch, the home bar and the keyboard. */
function AppFrame({ children }) {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <SafeAreaView style={styles.frame}>
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
          {children}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: Color.background },
});
