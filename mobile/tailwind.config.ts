import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'
import { COLOR_TOKENS, FONT_FAMILIES, type ColorTokens } from './src/lib/theme/tokens'

export default {
  darkMode: 'class',
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type declaration is not a module
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(COLOR_TOKENS.light).map((name) => [name, `var(--${name})`])
      ),
    },
    // NativeWind's native preset extends `sans` and `serif`, which would override a base value.
    extend: { fontFamily: FONT_FAMILIES },
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '22px'],
      lg: ['17px', '24px'],
      xl: ['21px', '28px'],
      '2xl': ['26px', '36px'],
      '3xl': ['28px', '36px'],
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': buildCssVariables(COLOR_TOKENS.light),
        '.dark:root': buildCssVariables(COLOR_TOKENS.dark),
      })
    ),
  ],
} satisfies Config

function buildCssVariables(tokens: ColorTokens): Record<string, string> {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [`--${name}`, value]))
}
