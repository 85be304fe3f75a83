import type { Language } from '@sayso/core/command'
import type { RecognitionEvent } from '@sayso/core/listening'

/** Covers the microphone and, on iOS, speech recognition. */
export type SpeechPermission =
  'granted' | 'undetermined' | 'microphone-denied' | 'speech-denied' | 'restricted'

export interface RecognitionRequest {
  language: Language
  onEvent(event: RecognitionEvent): void
  /** `level` is from 0 (silent) to 1. */
  onVolume(level: number): void
}

/** Runs one recognition at a time. The caller waits for `end` before it starts the next. */
export interface Recognizer {
  getPermission(): Promise<SpeechPermission>
  requestPermission(): Promise<SpeechPermission>
  startRecognition(request: RecognitionRequest): void
  /** Closes the microphone. A final result may follow, then `end`. */
  stopRecognition(): void
  /** Closes the microphone and discards pending results. */
  abortRecognition(): void
  /** Called after the last recognition of a dictation, so that other apps' audio resumes. */
  releaseAudio(): void
}
