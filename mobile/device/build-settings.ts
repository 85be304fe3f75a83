import Constants from 'expo-constants'
import * as v from 'valibot'

const buildSettingsSchema = v.object({
  serverUrl: v.string(),
  urlScheme: v.string(),
  /** The iOS App Group that the app shares with its widgets. */
  appGroup: v.string(),
  /** The file in the App Group's container that holds the widget feed. */
  feedFileName: v.string(),
})
export type BuildSettings = v.InferOutput<typeof buildSettingsSchema>

/** The `extra` field of app.config.ts, which is validated and embedded when the app is built. */
export const buildSettings = v.parse(buildSettingsSchema, Constants.expoConfig?.extra)
