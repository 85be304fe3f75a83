import { getTranscriptText, type Transcript } from '@sayso/core/listening'
import type { FlowContext } from '../flow-context'
import { createThrottle } from './throttle'

const SAVE_INTERVAL_MS = 500

/** Writes the words on Speak to the draft store. */
export interface DraftRecorder {
  /** Directs later saves to the draft with `id`. The stored draft is untouched until a word is saved. */
  selectDraft(id: string): void
  saveTranscript(transcript: Transcript): void
  flushPendingSave(): void
}

export function createDraftRecorder({ stores, clock, createUuid }: FlowContext): DraftRecorder {
  let draftId = createUuid()

  function writeDraft(transcript: Transcript): void {
    const text = getTranscriptText(transcript)
    if (text === '') {
      // The user erased the text while typing.
      if (stores.draft.getState().draft?.id === draftId) stores.draft.setState({ draft: null })
      return
    }
    stores.draft.setState({
      draft: {
        id: draftId,
        transcript: text,
        segments: transcript.segments,
        language: stores.settings.getState().language,
        updatedAt: new Date(clock.now()).toISOString(),
        state: 'recording',
      },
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
