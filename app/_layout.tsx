import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenErrorBoundary } from '@/components/errors/ScreenErrorBoundary';
import { PromptLayout } from '@/components/status/PromptLayout';
import { colors } from '@/constants/theme';
import { useSessionState } from '@/hooks/session/useSession';

export const unstable_settings = { anchor: '(tabs)' };

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.card },
};

/** A route that is missing from these guards is open to everyone. */
export default function RootLayout(): ReactElement {
  const { status } = useSessionState();
  const isMotionReduced = useReducedMotion();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <PromptLayout>
        <Stack
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          <Stack.Protected guard={status === 'active'}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="conversation/[id]" />
            <Stack.Screen name="incident/[id]" />
            <Stack.Screen name="settings" />
            <Stack.Screen name="capture" />
            {/* A stroke that starts at the edge must not swipe the screen away. */}
            <Stack.Screen name="annotate" options={{ gestureEnabled: false }} />
            <Stack.Screen name="media/[id]" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'licenseBlocked'}>
            <Stack.Screen name="license-blocked" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="code-entry" />
          </Stack.Protected>
        </Stack>
      </PromptLayout>
    </ThemeProvider>
  );
}
