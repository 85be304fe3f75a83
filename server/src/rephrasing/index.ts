export { isReportedSpeech, rephraseMessage } from './rephrase-message.ts'
export type { RephraseInput } from './types.ts'
