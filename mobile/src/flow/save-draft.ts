import type { Draft } from '@/stores/draft-store'
import type { FlowContext } from './flow-context'

/** Replaces the stored draft and sets `updatedAt`, from which its expiry is measured. */
export function saveDraft({ clock, stores }: FlowContext, draft: Omit<Draft, 'updatedAt'>): void {
  stores.draft.setState({ draft: { ...draft, updatedAt: new Date(clock.now()).toISOString() } })
}
