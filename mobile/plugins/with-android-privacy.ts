import {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins'
import { replaceTemplateText } from './replace-template-text'
import { withGeneratedFiles } from './with-generated-files'

export const PROGUARD_RULES = `
# expo-speech-recognition writes every transcript with Log.d.
-assumenosideeffects class android.util.Log {
  public static int d(...);
  public static int v(...);
}
# Expo converts native arguments by reflection, which R8's optimizer can break.
-keep class expo.modules.kotlin.** { *; }
`

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n')

const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`

/** Keeps History and transcripts from other phones, other apps and the system log. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withoutDataTransfer, withPrivateWidgetImages, withR8Optimizer])

export default withAndroidPrivacy

// From Android 12 on, `allowBackup: false` does not stop a transfer to another phone.
const withoutDataTransfer: ConfigPlugin = (config) => {
  const configWithRules = withGeneratedFiles(config, {
    platform: 'android',
    directory: 'android/app/src/main/res/xml',
    buildFiles: () => ({ 'data_extraction_rules.xml': DATA_EXTRACTION_RULES }),
  })
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
    return modConfig
  })
}

// react-native-android-widget exports this provider, which would let any app read the names on the
// widget. modules/widget-bridge grants access to the launcher alone.
const withPrivateWidgetImages: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    const attributes = {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'tools:replace': 'android:exported',
    }
    Object.assign(application, { provider: [{ $: attributes }] })
    return modConfig
  })

// The template's rule file has -dontoptimize, which disables -assumenosideeffects.
const withR8Optimizer: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = replaceTemplateText(
      modConfig.modResults.contents,
      'proguard-android.txt',
      'proguard-android-optimize.txt'
    )
    return modConfig
  })
