import { setBackgroundColorAsync } from 'expo-system-ui'
import { colorScheme } from 'nativewind'
import { useEffect, useLayoutEffect } from 'react'
import { Platform, useColorScheme } from 'react-native'
import type { ThemePreference } from '@/stores/settings-store'
import { useTheme } from './use-theme'

export function useThemePreference(preference: ThemePreference): void {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  // On web, NativeWind does not add the `dark` class for the value "system".
  const appliedScheme = Platform.OS === 'web' && preference === 'system' ? systemScheme : preference
  useLayoutEffect(() => colorScheme.set(appliedScheme), [appliedScheme])

  const { background } = useTheme().colors
  useEffect(() => void setBackgroundColorAsync(background), [background])
}
