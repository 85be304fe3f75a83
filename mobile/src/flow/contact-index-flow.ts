import { createContactIndexBuilder, type ContactIndex } from '@sayso/core/contacts'
import { allowsAccess } from '@/stores/permission-store'
import { getRegion } from './command/confirmation-context'
import type { FlowContext } from './flow-context'

/** Small enough that indexing one batch does not delay a press on the orb. */
const CARDS_PER_BATCH = 50

/** Keeps the contact index current. No method rejects: a failed read keeps the last index. */
export interface ContactIndexFlow {
  reloadIndex(): void
  /** Resolves when no load is in progress. */
  waitForIndex(): Promise<void>
  /** Presents the system picker for sharing more contacts, then reloads. */
  extendLimitedAccess(): Promise<void>
}

/** Starts loading at once, so that the index is ready before the first command ends. */
export function createContactIndexFlow(context: FlowContext): ContactIndexFlow {
  const { appLifecycle, contacts, stores } = context
  const store = stores.contactIndex
  let activeLoad = Promise.resolve()
  let isStale = false
  let wasInBackground = false

  function hasAccess(): boolean {
    return allowsAccess(stores.permissions.getState().contacts)
  }

  function reloadIndex(): void {
    if (!hasAccess()) return store.setState({ index: null })
    isStale = true
    if (!store.getState().isLoading) activeLoad = loadUntilCurrent()
  }

  /** Any number of requests during a load cause one further load. */
  async function loadUntilCurrent(): Promise<void> {
    store.setState({ isLoading: true })
    while (isStale) {
      isStale = false
      const index = await readIndex(context).catch(() => null)
      if (index && hasAccess()) store.setState({ index })
    }
    store.setState({ isLoading: false })
  }

  contacts.onChange(reloadIndex)
  stores.permissions.subscribe((permissions, previous) => {
    if (permissions.contacts !== previous.contacts) reloadIndex()
  })
  // A suspended app can miss change events.
  appLifecycle.onChange((status) => {
    if (status === 'active' && wasInBackground) reloadIndex()
    if (status !== 'inactive') wasInBackground = status === 'background'
  })
  reloadIndex()

  return {
    reloadIndex,
    waitForIndex: () => activeLoad,
    extendLimitedAccess: () => contacts.presentAccessPicker().then(reloadIndex, reloadIndex),
  }
}

async function readIndex(context: FlowContext): Promise<ContactIndex> {
  const cards = await context.contacts.readCards()
  const builder = createContactIndexBuilder(getRegion(context))
  for (let offset = 0; offset < cards.length; offset += CARDS_PER_BATCH) {
    if (offset > 0) await yieldToEventLoop()
    builder.addCards(cards.slice(offset, offset + CARDS_PER_BATCH))
  }
  return builder.buildIndex()
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}
