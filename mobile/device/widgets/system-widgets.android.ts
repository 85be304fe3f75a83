import { requireNativeModule } from 'expo'
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget'
import type { WidgetFeed, Widgets } from '@/ports/widgets'
import type { BuildSettings } from '../build-settings'
import { renderAndroidWidget } from './android-widget'
import { ANDROID_WIDGET_NAME } from './android-widget-name'

/** Implemented in modules/widget-bridge/android. */
interface WidgetBridge {
  grantImageAccessToLauncher(): Promise<void>
}

/** Must be called while the entry point loads, because it registers a headless task. */
export function createSystemWidgets({ urlScheme }: BuildSettings): Widgets {
  const widgetBridge = requireNativeModule<WidgetBridge>('WidgetBridge')
  let resolveFirstFeed: (feed: WidgetFeed) => void
  let latestFeed = new Promise<WidgetFeed>((resolve) => (resolveFirstFeed = resolve))

  // Android runs this when a widget is added or resized, and after a reboot. If the app is closed,
  // it loads the entry point first, which reads History and publishes the feed.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    await widgetBridge.grantImageAccessToLauncher()
    renderWidget(renderAndroidWidget(await latestFeed, widgetInfo, urlScheme))
  })

  return {
    async publishFeed(feed) {
      resolveFirstFeed(feed)
      latestFeed = Promise.resolve(feed)
      await widgetBridge.grantImageAccessToLauncher()
      await requestWidgetUpdate({
        widgetName: ANDROID_WIDGET_NAME,
        renderWidget: async (widgetInfo) =>
          renderAndroidWidget(await latestFeed, widgetInfo, urlScheme),
      })
    },
  }
}
