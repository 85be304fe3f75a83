export type RecognitionErrorCode =
  | 'no-speech'
  | 'busy'
  | 'network'
  | 'failed'
  | 'interrupted'
  | 'permission-denied'
  | 'microphone-unavailable'
  | 'language-unavailable'
  | 'service-unavailable'

/** An event of one recognition, which is one run of the system's recogniser. */
export type RecognitionEvent =
  | { type: 'start' }
  | { type: 'partial'; text: string }
  | { type: 'final'; text: string }
  | { type: 'error'; code: RecognitionErrorCode }
  | { type: 'end' }
