import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { focusManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/types';
import { syncPushesInBackground } from '@/features/notifications/pushSync';
import { installAdapters } from '@/lib/adapters';
import { monitorConnectivity } from '@/lib/connectivity';
import { configureApiClient } from '@/lib/http';
import { restoreLanguage } from '@/lib/i18n';
import { restoreSession } from '@/lib/session';
import { monitorPendingLinks } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/RootNavigator';
import { Toast } from '@/shared/components';

// An icon stays blank until its font has loaded.
const FONTS = {
  ...Ionicons.font,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

function monitorAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

/** `children` render above the screens, inside the providers. */
function App({ children }: PropsWithChildren): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => monitorConnectivity(), []);
  useEffect(() => monitorAppFocus(), []);
  useEffect(() => monitorPendingLinks(), []);
  useEffect(() => {
    void Promise.allSettled([loadFonts(FONTS), restoreLanguage(), restoreSession()]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, []);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <RootNavigator />
          <Toast />
          {children}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function createApp(adapters: Adapters): typeof App {
  installAdapters(adapters);
  configureApiClient(adapters.apiUrl);
  adapters.backgroundTask.defineTask(syncPushesInBackground);
  void SplashScreen.preventAutoHideAsync();
  return App;
}
