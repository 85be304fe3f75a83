import type { Confirmation } from '@sayso/core/confirmation'
import type { FlowContext } from '../flow-context'
import { saveDraft } from '../save-draft'

/** Stores `confirmation` in the draft that Confirm has open. Any other draft is left alone. */
export function saveConfirmation(context: FlowContext, confirmation: Confirmation): void {
  const { stores } = context
  const { draft } = stores.draft.getState()
  if (draft?.id !== stores.confirmation.getState().sourceId || draft.state !== 'confirming') return
  saveDraft(context, { ...draft, confirmation })
}

/** Confirm has no draft for a repeated command, or after its draft has expired. */
export function createDraftIfAbsent(context: FlowContext, confirmation: Confirmation): void {
  const { createUuid, stores } = context
  if (stores.draft.getState().draft !== null) return
  const id = createUuid()
  stores.confirmation.setState({ sourceId: id })
  saveDraft(context, {
    id,
    transcript: confirmation.spokenText,
    segments: [confirmation.spokenText],
    language: stores.settings.getState().language,
    state: 'confirming',
    confirmation,
  })
}
