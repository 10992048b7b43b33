import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StartFailure } from '@/components/sync/StartFailure';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ConfirmHost } from '@/components/ui/Confirm';
import { ScreenStatus } from '@/components/ui/Screen';
import { pushGateway } from '@/lib/notifications/gateway';
import { queryClient } from '@/lib/queryClient';
import { onSignedOut, startSession, useSession } from '@/store/session';
import { keepInSync } from '@/store/sync';
import { hideToast } from '@/store/toast';
import { fontFiles } from '@/theme/fontFiles';
import { navigationTheme } from '@/theme/navigationTheme';
import { darkPalette, lightPalette } from '@/theme/palettes';
import { PaletteContext } from '@/theme/usePalette';

void SplashScreen.preventAutoHideAsync();
// In a browser, Google's pop-up ends on this app, which hands the answer to the window behind it.
maybeCompleteAuthSession();

onSignedOut(() => {
  hideToast();
  void pushGateway.clear();
});

export default function RootLayout() {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const [fontsLoaded, fontFailure] = useFonts(fontFiles);
  const status = useSession((session) => session.status);
  const failure = useSession((session) => session.startFailure);
  // The system's own face is better than a splash screen that never ends.
  const ready = status !== 'starting' && (fontsLoaded || fontFailure !== null);

  useEffect(() => {
    void startSession();
    return keepInSync();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <PaletteContext value={palette}>
        <ThemeProvider value={navigationTheme(palette)}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            {ready && (status === 'failed' ? <StartFailure failure={failure} /> : <GuardedStack />)}
            <ConfirmHost />
          </QueryClientProvider>
        </ThemeProvider>
      </PaletteContext>
    </GestureHandlerRootView>
  );
}

// The records of a lost account are offered before a new one is set up.
const BEFORE_SET_UP = { banners: <SyncBanner />, busy: false };

function GuardedStack() {
  const signedIn = useSession((session) => session.status === 'signedIn');
  const onboarded = useSession((session) => Boolean(session.me?.username));
  return (
    <ScreenStatus value={BEFORE_SET_UP}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={signedIn && onboarded}>
          <Stack.Screen name="(player)" />
        </Stack.Protected>
        <Stack.Protected guard={signedIn && !onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ScreenStatus>
  );
}
