import { getTranscriptText, type Transcript } from '@sayso/core/listening'
import type { FlowContext } from '../flow-context'
import { saveDraft } from '../save-draft'
import { createThrottle } from './throttle'

const SAVE_INTERVAL_MS = 500

/** Writes the words on Speak to the draft store. */
export interface DraftRecorder {
  /** Directs later saves to the draft with `id`. The stored draft is untouched until a word is saved. */
  selectDraft(id: string): void
  saveTranscript(transcript: Transcript): void
  flushPendingSave(): void
}

export function createDraftRecorder(context: FlowContext): DraftRecorder {
  const { stores, createUuid } = context
  let draftId = createUuid()

  function writeDraft(transcript: Transcript): void {
    const text = getTranscriptText(transcript)
    if (text === '') {
      // The user erased the text while typing.
      if (stores.draft.getState().draft?.id === draftId) stores.draft.setState({ draft: null })
      return
    }
    saveDraft(context, {
      id: draftId,
      transcript: text,
      segments: transcript.segments,
      language: stores.settings.getState().language,
      state: 'recording',
    })
  }

  const throttle = createThrottle(writeDraft, SAVE_INTERVAL_MS)
  return {
    selectDraft(id) {
      draftId = id
    },
    saveTranscript: throttle.scheduleCall,
    flushPendingSave: throttle.flushPendingCall,
  }
}
