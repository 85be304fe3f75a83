import type { Channel, Language } from '@sayso/core/command'

/** Widgets are visible to bystanders, so this never holds a message, a number or an address. */
export interface WidgetCommand {
  id: string
  /** Null when the recipient is known only by a number or an address. */
  name: string | null
  channel: Channel
}

export interface WidgetFeed {
  language: Language
  /** Newest first. */
  commands: WidgetCommand[]
}

export interface Widgets {
  /** Replaces the content of every widget. */
  publishFeed(feed: WidgetFeed): Promise<void>
}
