// The iOS adapter. Android uses system-widgets.android.ts.
import { requireNativeModule } from 'expo'
import type { Widgets } from '@/ports/widgets'
import type { BuildSettings } from '../build-settings'

/** Implemented in modules/widget-bridge/ios. */
interface WidgetBridge {
  saveFeed(json: string, appGroup: string, fileName: string): Promise<void>
}

export function createSystemWidgets({ appGroup, feedFileName }: BuildSettings): Widgets {
  const widgetBridge = requireNativeModule<WidgetBridge>('WidgetBridge')
  return {
    publishFeed: (feed) => widgetBridge.saveFeed(JSON.stringify(feed), appGroup, feedFileName),
  }
}
