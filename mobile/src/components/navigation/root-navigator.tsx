import { PortalHost } from '@rn-primitives/portal'
import { Stack, ThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { useNavigationTheme } from '@/lib/theme/use-navigation-theme'
import { useThemePreference } from '@/lib/theme/use-theme-preference'
import { lockTouches } from '@/lib/touch-lock'
import { useRuntime } from '@/lib/use-runtime'

const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' } as const

/** `blur` fires when a modal opens, and `beforeRemove` when it closes. */
const TRANSITION_LISTENERS = { blur: lockTouches, beforeRemove: lockTouches }

export function RootNavigator(): ReactNode {
  const { confirmationFlow, launchFlow, stores } = useRuntime()
  useEffect(() => launchFlow.attachNavigator(), [launchFlow])
  useThemePreference(useStore(stores.settings, (settings) => settings.theme))
  useEffect(() => SplashScreen.hide(), [])
  const theme = useNavigationTheme()
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <Stack screenOptions={{ headerShown: false }} screenListeners={TRANSITION_LISTENERS}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen
            name="confirm"
            options={MODAL_OPTIONS}
            listeners={{ beforeRemove: confirmationFlow.endSession }}
          />
          <Stack.Screen name="plans" options={MODAL_OPTIONS} />
          <Stack.Screen name="permission" options={MODAL_OPTIONS} />
        </Stack>
        <PortalHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  )
}
