import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { trackDeviceState } from './api/network';
import { queryClient } from './api/queryClient';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OfflineAnnouncer } from './components/OfflineBanner';
import { DialogHost } from './components/overlays/Dialog';
import { ToastHost } from './components/overlays/ToastHost';
import './queries';
import { CurrentUserContext } from './queries/session/currentUser';
import { setServices, type Services } from './services/services';
import { SessionGate } from './SessionGate';
import { trackIncomingContent } from './store/incomingStore';
import { useSessionStore } from './store/sessionStore';
import { ThemeProvider, useColors } from './theme/colors';
import { MAX_CONTENT_WIDTH } from './theme/layout';
import { FONTS } from './theme/typography';

function App(): ReactNode {
  const colors = useColors();
  const user = useSessionStore((state) => state.user);
  const [areFontsLoaded, fontError] = useFonts({ ...FONTS, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar style="auto" />
      <OfflineAnnouncer />
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <CurrentUserContext value={user}>
              <View style={styles.column}>
                <ErrorBoundary>
                  <DialogHost>
                    <SessionGate />
                  </DialogHost>
                  <ToastHost />
                </ErrorBoundary>
              </View>
            </CurrentUserContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}

function ThemedApp(): ReactNode {
  return (
    <ThemeProvider>
      <App />
    </ThemeProvider>
  );
}

/** Builds the root component from the services that an entry point injects. */
export function createApp(services: Services): ComponentType {
  setServices(services);
  trackDeviceState();
  trackIncomingContent().catch(services.reportError);
  SplashScreen.preventAutoHideAsync().catch(services.reportError);
  return ThemedApp;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, overflow: 'hidden' },
});
