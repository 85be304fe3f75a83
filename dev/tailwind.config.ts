import type { Config } from 'tailwindcss'
import appConfig from '../mobile/tailwind.config'

export default {
  ...appConfig,
  content: ['../mobile/src/**/*.{ts,tsx}', './{panel,stand-ins}/**/*.tsx'],
} satisfies Config
