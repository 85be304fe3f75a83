import type { WidgetFeed } from '@/ports/widgets'
import { selectVisibleEntries, type HistoryEntry } from '@/stores/history-store'
import type { Stores } from '@/stores/load-stores'
import type { FlowContext } from './flow-context'

const MAX_COMMAND_COUNT = 4

/** Five or more digits with only separators between them, or an e-mail address. */
const TARGET_PATTERN = /\d(?:[^\p{L}\d]{0,3}\d){4}|\S@\S+\.\S/u

/** Publishes the feed now and whenever it changes. A failure never reaches the caller. */
export function startWidgetFeed({ stores, widgets, appLifecycle }: FlowContext): void {
  let publishedJson: string | null = null

  async function publishChangedFeed(): Promise<void> {
    const feed = buildFeed(stores)
    const json = JSON.stringify(feed)
    if (json === publishedJson) return
    publishedJson = json
    try {
      await widgets.publishFeed(feed)
    } catch {
      publishedJson = null
    }
  }

  stores.history.subscribe(publishChangedFeed)
  stores.settings.subscribe(publishChangedFeed)
  // Retries a failed publication as the user leaves for the home screen.
  appLifecycle.onChange(publishChangedFeed)
  void publishChangedFeed()
}

function buildFeed({ history, settings }: Stores): WidgetFeed {
  return {
    language: settings.getState().language,
    commands: selectVisibleEntries(history.getState())
      .slice(0, MAX_COMMAND_COUNT)
      .map((entry) => ({ id: entry.id, name: getPublicName(entry), channel: entry.channel })),
  }
}

/** A spoken target, and a contact with no name, have the number or address as `contactName`. */
function getPublicName({ contactId, contactName, target }: HistoryEntry): string | null {
  const revealsTarget =
    contactId === null || contactName === target || TARGET_PATTERN.test(contactName)
  return revealsTarget ? null : contactName
}
