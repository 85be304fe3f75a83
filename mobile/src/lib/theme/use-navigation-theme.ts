import { DefaultTheme, type Theme } from 'expo-router'
import { useMemo } from 'react'
import { useTheme } from './use-theme'

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme()
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [scheme, colors]
  )
}
