import type { Confirmation } from '@sayso/core/confirmation'
import type { FlowContext } from '../flow-context'

/** Stores `confirmation` in the draft that Confirm has open. Any other draft is left alone. */
export function saveConfirmation({ clock, stores }: FlowContext, confirmation: Confirmation): void {
  const { draft } = stores.draft.getState()
  if (draft?.id !== stores.confirmation.getState().sourceId || draft.state !== 'confirming') return
  const updatedAt = new Date(clock.now()).toISOString()
  stores.draft.setState({ draft: { ...draft, confirmation, updatedAt } })
}

/** Confirm has no draft for a repeated command, or after its draft has expired. */
export function createDraftIfAbsent(
  { clock, createUuid, stores }: FlowContext,
  confirmation: Confirmation
): void {
  if (stores.draft.getState().draft !== null) return
  const id = createUuid()
  stores.confirmation.setState({ sourceId: id })
  stores.draft.setState({
    draft: {
      id,
      transcript: confirmation.spokenText,
      segments: [confirmation.spokenText],
      language: stores.settings.getState().language,
      updatedAt: new Date(clock.now()).toISOString(),
      state: 'confirming',
      confirmation,
    },
  })
}
