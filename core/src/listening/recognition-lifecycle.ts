import type { Transition } from './events.ts'
import type { Recognition } from './state.ts'
import { beginRecognitionText } from './transcript.ts'

/**
 * Runs after every event and moves the recogniser towards what the orb's state requires. No other
 * code starts a recognition, so at most one exists and none outlives listening.
 */
export function reconcileRecognition(transition: Transition): void {
  const { state, effects, now } = transition
  const orbStatus = state.orb.status
  const recognitionStatus = state.recognition?.status

  if (recognitionStatus === 'stopping' && orbStatus !== 'awaiting-final') {
    return updateRecognition(transition, { status: 'closing' })
  }
  if (orbStatus === 'listening') {
    if (state.recognition === null && now >= state.retryAt) startRecognition(transition)
    return
  }
  // A recognition that is `starting` is left alone: on iOS a stop can overtake the start.
  if (recognitionStatus === 'open' && orbStatus === 'awaiting-final') {
    updateRecognition(transition, { status: 'stopping' })
    effects.push({ type: 'stop-recognition' })
  } else if (recognitionStatus === 'open') {
    abortRecognition(transition)
  } else if (state.recognition === null && state.isAudioAcquired) {
    state.isAudioAcquired = false
    effects.push({ type: 'release-audio' })
  }
}

export function abortRecognition(transition: Transition): void {
  updateRecognition(transition, { status: 'closing' })
  transition.effects.push({ type: 'abort-recognition' })
}

export function updateRecognition({ state, now }: Transition, changes: Partial<Recognition>): void {
  if (state.recognition === null) return
  const statusChangedAt = changes.status ? now : state.recognition.statusChangedAt
  state.recognition = { ...state.recognition, ...changes, statusChangedAt }
}

function startRecognition({ state, effects, now }: Transition): void {
  state.lastRecognitionId += 1
  state.isAudioAcquired = true
  state.transcript = beginRecognitionText(state.transcript)
  state.recognition = {
    id: state.lastRecognitionId,
    status: 'starting',
    statusChangedAt: now,
    requestedAt: now,
    hasResult: false,
    errorCode: null,
  }
  effects.push({ type: 'start-recognition', recognitionId: state.lastRecognitionId })
}
