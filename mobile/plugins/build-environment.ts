import * as v from 'valibot'

/** The variants differ in every identifier, so that they can be installed side by side. */
export const APP_VARIANTS = {
  production: { name: 'Sayso', bundleId: 'com.sayso.app', urlScheme: 'sayso' },
  development: { name: 'Sayso Dev', bundleId: 'com.sayso.app.dev', urlScheme: 'sayso-dev' },
}
export type AppVariant = keyof typeof APP_VARIANTS

const SERVER_URL_ERROR = "EXPO_PUBLIC_SERVER_URL must be set to the Sayso server's URL"

const environmentSchema = v.object({
  APP_VARIANT: v.optional(
    v.picklist(['production', 'development'], 'APP_VARIANT must be production or development'),
    'production'
  ),
  EXPO_PUBLIC_SERVER_URL: v.pipe(
    v.optional(v.string(), ''),
    v.regex(/^https?:\/\//, SERVER_URL_ERROR),
    v.url(SERVER_URL_ERROR)
  ),
  BUILD_NUMBER: v.pipe(
    v.optional(v.string(), '1'),
    v.regex(/^[1-9]\d*$/, 'BUILD_NUMBER must be a positive integer'),
    v.transform(Number)
  ),
  APPLE_TEAM_ID: v.optional(v.string()),
})

interface BuildEnvironment {
  variant: AppVariant
  serverUrl: string
  buildNumber: number
  appleTeamId: string | undefined
}

/** Throws on an invalid variable, which fails every Expo command that reads the app config. */
export function readBuildEnvironment(
  environment: Record<string, string | undefined>
): BuildEnvironment {
  const {
    APP_VARIANT: variant,
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    BUILD_NUMBER: buildNumber,
    APPLE_TEAM_ID: appleTeamId,
  } = v.parse(environmentSchema, environment)
  if (variant === 'production' && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must use https in a release, but is ${serverUrl}`)
  }
  return { variant, serverUrl, buildNumber, appleTeamId }
}
