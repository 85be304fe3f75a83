import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins'
import { replaceTemplateText } from './replace-template-text'

const SUPER_CALL = 'super.onCreate(null)'

const GUARDED_SUPER_CALL = `val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent.data = null
    }
    ${SUPER_CALL}`

/**
 * Android redelivers an activity's first intent when it recreates the activity or reopens it from
 * Recents. Without this guard, that would open the microphone or repeat a command again. It can't
 * be a module's life cycle listener, because MainActivity passes those no `savedInstanceState`.
 */
const withAndroidOneShotLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const source = modConfig.modResults
    source.contents = replaceTemplateText(source.contents, SUPER_CALL, GUARDED_SUPER_CALL)
    return modConfig
  })

export default withAndroidOneShotLinks
