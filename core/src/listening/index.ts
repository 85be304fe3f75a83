export type { HapticKind, ListeningEffect, ListeningEvent, StartConditions } from './events.ts'
export { applyListeningEvent } from './machine.ts'
export type { RecognitionErrorCode, RecognitionEvent } from './recognition-event.ts'
export {
  INITIAL_LISTENING_STATE,
  type ErrorCause,
  type ListeningState,
  type OrbState,
} from './state.ts'
export { getNextDeadline } from './timeouts.ts'
export { getTranscriptText, type Transcript } from './transcript.ts'
