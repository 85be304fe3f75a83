import { buildListenLink } from '@sayso/core/launch-link'
import type { Language } from '@sayso/core/command'
import {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins'
import type { Widget } from 'react-native-android-widget'
import type { BuildSettings } from '../device/build-settings'
import { ANDROID_WIDGET_NAME } from '../device/widgets/android-widget-name'
import { TRANSLATIONS, WIDGET_FONT_PATHS } from './widget-resources'
import { withGeneratedFiles } from './with-generated-files'

const WIDGET: Widget = {
  name: ANDROID_WIDGET_NAME,
  label: '@string/app_name',
  description: '@string/widget_description',
  previewImage: './assets/widget-preview.png',
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal',
}

/** Adds the home screen widget and the launcher shortcut. */
const withAndroidWidgets: ConfigPlugin<BuildSettings> = (config, { urlScheme }) =>
  withPlugins(config, [
    ['react-native-android-widget', { widgets: [WIDGET], fonts: WIDGET_FONT_PATHS }],
    withDefaultStrings,
    [withShortcutResource, urlScheme],
    withShortcutMetadata,
  ])

export default withAndroidWidgets

/** String resources by name. */
export function buildAndroidStrings(language: Language): Record<string, string> {
  const { widgets } = TRANSLATIONS[language]
  return { shortcut_label: widgets.listen, widget_description: widgets.homeScreenDescription }
}

// The `locales` config writes only translations, and a release fails lint without their defaults.
const withDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(buildAndroidStrings('en')).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value })
    )
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults)
    return modConfig
  })

const withShortcutResource: ConfigPlugin<string> = (config, urlScheme) =>
  withGeneratedFiles(config, {
    platform: 'android',
    directory: 'android/app/src/main/res/xml',
    buildFiles: () => ({
      'shortcuts.xml': `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="listen"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="${buildListenLink(urlScheme)}"
      android:targetPackage="${config.android?.package}"
      android:targetClass="${config.android?.package}.MainActivity" />
  </shortcut>
</shortcuts>
`,
    }),
  })

const withShortcutMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults)
    const attributes = {
      'android:name': 'android.app.shortcuts',
      'android:resource': '@xml/shortcuts',
    }
    Object.assign(activity, { 'meta-data': [{ $: attributes }] })
    return modConfig
  })
