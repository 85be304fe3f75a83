// The single source of colours and fonts for Tailwind, SVG, navigation, the app config and widgets.
// It has no imports, so build tools can load it outside React Native.

export type ColorScheme = 'light' | 'dark'

const LIGHT_TOKENS = {
  background: '#F4EFE5',
  card: '#FFFCF6',
  foreground: '#1A1915',
  'muted-foreground': '#635E54',
  muted: '#E9E2D4',
  border: '#DDD5C5',
  input: '#878073',
  primary: '#14664F',
  'primary-foreground': '#FFFCF6',
  'primary-soft': '#DCEADF',
  destructive: '#AE3A22',
  'destructive-soft': '#F7E1D9',
} as const

export type ColorToken = keyof typeof LIGHT_TOKENS
export type ColorTokens = Record<ColorToken, `#${string}`>

export const COLOR_TOKENS: Record<ColorScheme, ColorTokens> = {
  light: LIGHT_TOKENS,
  dark: {
    background: '#141311',
    card: '#1F1D1A',
    foreground: '#F3EDE1',
    'muted-foreground': '#ADA596',
    muted: '#2A2723',
    border: '#37332D',
    input: '#7A7468',
    primary: '#6BD0A6',
    'primary-foreground': '#0C1F18',
    'primary-soft': '#1B3229',
    destructive: '#F2937A',
    'destructive-soft': '#3A211B',
  },
}

export type Gradient = readonly [start: `#${string}`, end: `#${string}`]
export type OrbFill = 'ready' | 'error' | 'disabled'

const ORB_ERROR_GRADIENT: Gradient = ['#DB7355', '#8C2B17']

export const ORB_GRADIENTS: Record<ColorScheme, Record<OrbFill, Gradient>> = {
  light: {
    ready: ['#3DAE84', '#0D5443'],
    error: ORB_ERROR_GRADIENT,
    disabled: ['#B4B8B0', '#7C807A'],
  },
  dark: {
    ready: ['#4CC497', '#11624D'],
    error: ORB_ERROR_GRADIENT,
    disabled: ['#70746D', '#3C3F3A'],
  },
}

export const ORB_GLYPH_COLOR = LIGHT_TOKENS.card

export const FONT_FAMILIES = {
  sans: 'Geist_400Regular',
  'sans-medium': 'Geist_500Medium',
  'sans-semibold': 'Geist_600SemiBold',
  serif: 'Literata_500Medium',
} as const
