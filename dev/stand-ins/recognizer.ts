import { systemRecognizer } from '@sayso/mobile/device/speech/system-recognizer'
import type { Recognizer } from '@/ports/recognizer'
import { recognizerControls } from './recognizer-controls'
import { createScriptedRecognizer } from './scripted-recognizer'

const scriptedRecognizer = createScriptedRecognizer()

// A recognition must be stopped on the recogniser that started it, even if the control has changed.
let startedRecognizer = scriptedRecognizer

/** Delegates to the scripted recogniser, or to the real adapter when the panel selects it. */
export const switchableRecognizer: Recognizer = {
  getPermission: () => getSelectedRecognizer().getPermission(),
  requestPermission: () => getSelectedRecognizer().requestPermission(),
  startRecognition(request) {
    startedRecognizer = getSelectedRecognizer()
    startedRecognizer.startRecognition(request)
  },
  stopRecognition: () => startedRecognizer.stopRecognition(),
  abortRecognition: () => startedRecognizer.abortRecognition(),
  releaseAudio: () => startedRecognizer.releaseAudio(),
}

function getSelectedRecognizer(): Recognizer {
  return recognizerControls.getState().source === 'microphone'
    ? systemRecognizer
    : scriptedRecognizer
}
