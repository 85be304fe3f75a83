// Expo transpiles only this file. This lets it import other TypeScript files.
import 'tsx/cjs'
import { HANDOFF_URL_SCHEMES } from '@sayso/core/handoff'
import type { ExpoConfig } from 'expo/config'
import type { BuildSettings } from './device/build-settings'
import { version } from './package.json'
import { APP_VARIANTS, readBuildEnvironment, type AppVariant } from './plugins/build-environment'
import { PROGUARD_RULES } from './plugins/with-android-privacy'
import { buildAndroidStrings } from './plugins/with-android-widgets'
import { usageDescriptions as enUsageDescriptions } from './src/lib/i18n/locales/en/usage-descriptions'
import { usageDescriptions as ukUsageDescriptions } from './src/lib/i18n/locales/uk/usage-descriptions'
import { COLOR_TOKENS } from './src/lib/theme/tokens'

/** Added by Expo's template or by a library, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
]

const ANDROID_BUILD_PROPERTIES = {
  enableMinifyInReleaseBuilds: true,
  extraProguardRules: PROGUARD_RULES,
  manifestQueries: {
    intent: [
      ...HANDOFF_URL_SCHEMES.flatMap((scheme) => [
        { action: 'VIEW', data: { scheme } },
        // Matches apps whose intent filter also names a host, as WhatsApp's and Signal's do.
        { action: 'VIEW', data: { scheme, host: '*' } },
      ]),
      // The widget looks up the launcher, to give it access to the widget's images.
      { action: 'MAIN', category: ['HOME'] },
    ],
  },
}

const SPLASH_SCREEN = {
  imageWidth: 148,
  image: './assets/splash-light.png',
  backgroundColor: COLOR_TOKENS.light.background,
  dark: { image: './assets/splash-dark.png', backgroundColor: COLOR_TOKENS.dark.background },
}

export default function buildAppConfig(): ExpoConfig {
  const { variant, serverUrl, buildNumber, appleTeamId } = readBuildEnvironment(process.env)
  const { bundleId, urlScheme } = APP_VARIANTS[variant]
  const allowsHttp = variant === 'development'
  const buildSettings: BuildSettings = {
    serverUrl,
    urlScheme,
    appGroup: `group.${bundleId}`,
    feedFileName: 'widget-feed.json',
  }
  return {
    ...buildBaseConfig(variant),
    platforms: ['ios', 'android'],
    icon: './assets/icon-light.png',
    extra: buildSettings,
    locales: {
      en: { ios: enUsageDescriptions, android: buildAndroidStrings('en') },
      uk: { ios: ukUsageDescriptions, android: buildAndroidStrings('uk') },
    },
    ios: {
      bundleIdentifier: bundleId,
      buildNumber: String(buildNumber),
      appleTeamId,
      icon: {
        light: './assets/icon-light.png',
        dark: './assets/icon-dark.png',
        tinted: './assets/icon-tinted.png',
      },
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [buildSettings.appGroup] },
      infoPlist: {
        ...enUsageDescriptions,
        LSApplicationQueriesSchemes: HANDOFF_URL_SCHEMES,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: allowsHttp,
        },
      },
    },
    android: {
      package: bundleId,
      versionCode: buildNumber,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: COLOR_TOKENS.light.background,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', SPLASH_SCREEN],
      [
        'expo-build-properties',
        { android: { ...ANDROID_BUILD_PROPERTIES, usesCleartextTraffic: allowsHttp } },
      ],
      'expo-contacts',
      'expo-localization',
      'expo-speech-recognition',
      './plugins/with-android-one-shot-links.ts',
      './plugins/with-android-privacy.ts',
      ['./plugins/with-android-widgets.ts', buildSettings],
      ['./plugins/with-ios-widgets.ts', buildSettings],
    ],
  }
}

/** The part of the config that needs no native project. The dev entry's config also uses it. */
export function buildBaseConfig(variant: AppVariant): ExpoConfig {
  const { name, urlScheme } = APP_VARIANTS[variant]
  return {
    name,
    slug: 'sayso',
    version,
    scheme: urlScheme,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: COLOR_TOKENS.light.primary,
  }
}
