export type { RecognitionErrorCode, RecognitionEvent } from './recognition-event.ts'
