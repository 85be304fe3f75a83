import { useColorScheme } from 'nativewind'
import { COLOR_TOKENS, type ColorScheme, type ColorTokens } from './tokens'

/** The active colour scheme, for props that take a colour value instead of a class name. */
export function useTheme(): { scheme: ColorScheme; colors: ColorTokens } {
  const scheme = useColorScheme().colorScheme === 'dark' ? 'dark' : 'light'
  return { scheme, colors: COLOR_TOKENS[scheme] }
}
