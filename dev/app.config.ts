// Expo transpiles only this file. This lets it import other TypeScript files.
import 'tsx/cjs'
import { buildBaseConfig } from '@sayso/mobile/app.config'
import type { ExpoConfig } from 'expo/config'

export default {
  ...buildBaseConfig('development'),
  web: { output: 'single', favicon: './assets/favicon.png' },
} satisfies ExpoConfig
