import {
  applyListeningEvent,
  getNextDeadline,
  getTranscriptText,
  INITIAL_LISTENING_STATE,
} from '../../src/listening/index.ts'

/** The listening machine, connected to a model of a recogniser that obeys its effects. */
export function createSimulation() {
  let state = INITIAL_LISTENING_STATE
  let now = 0
  let recognitionId = 0
  let recognizerStatus = 'closed'
  let overlappingStartCount = 0
  let wordCount = 0
  let utteranceWords = []
  let spokenWords = []
  let savedText = ''

  function runEffect(effect) {
    if (effect.type === 'start-recognition') {
      if (recognizerStatus !== 'closed') overlappingStartCount += 1
      recognitionId = effect.recognitionId
      recognizerStatus = 'starting'
      utteranceWords = []
    }
    if (effect.type === 'stop-recognition') recognizerStatus = 'stopping'
    if (effect.type === 'abort-recognition') recognizerStatus = 'closed'
    if (effect.type === 'save-draft') savedText = getTranscriptText(effect.transcript)
    if (effect.type === 'begin-draft') {
      spokenWords = []
      savedText = ''
    }
  }

  function sendEvent(event) {
    const transition = applyListeningEvent(Object.freeze(state), event, now)
    state = transition.state
    transition.effects.forEach(runEffect)
  }

  const emitEvent = (event) => sendEvent({ type: 'recognition', recognitionId, event })

  return {
    sendEvent,
    getSnapshot: () => ({ state, recognizerStatus, overlappingStartCount, spokenWords, savedText }),
    advanceTime(durationMs) {
      const endTime = now + durationMs
      for (
        let deadline = getNextDeadline(state);
        deadline !== null && deadline <= endTime;
        deadline = getNextDeadline(state)
      ) {
        now = Math.max(now, deadline)
        sendEvent({ type: 'tick' })
      }
      now = endTime
    },
    emitStart() {
      if (recognizerStatus !== 'starting') return
      recognizerStatus = 'open'
      emitEvent({ type: 'start' })
    },
    emitWord() {
      if (recognizerStatus !== 'open') return
      wordCount += 1
      spokenWords.push(`word${wordCount}`)
      utteranceWords.push(`word${wordCount}`)
      emitEvent({ type: 'partial', text: utteranceWords.join(' ') })
    },
    emitFinal() {
      if (recognizerStatus !== 'open' && recognizerStatus !== 'stopping') return
      emitEvent({ type: 'final', text: utteranceWords.splice(0).join(' ') })
    },
    emitStaleFinal() {
      sendEvent({
        type: 'recognition',
        recognitionId: recognitionId - 1,
        event: { type: 'final', text: 'stale' },
      })
    },
    emitError(code) {
      recognizerStatus = 'closed'
      emitEvent({ type: 'error', code })
    },
    emitEnd() {
      recognizerStatus = 'closed'
      emitEvent({ type: 'end' })
    },
  }
}
