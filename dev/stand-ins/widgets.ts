import type { WidgetFeed, Widgets } from '@/ports/widgets'
import { createControlStore } from './control-store'

interface WidgetControls {
  state: 'working' | 'failing'
  feed: WidgetFeed
}

export const widgetControls = createControlStore<WidgetControls>('widgets', {
  state: 'working',
  feed: { language: 'en', commands: [] },
})

export const fakeWidgets: Widgets = {
  async publishFeed(feed) {
    if (widgetControls.getState().state === 'failing') throw new Error('Widget update failed')
    widgetControls.setState({ feed })
  },
}
