export { listCommandParses, parseCommand } from './parse-command.ts'
export { normalizeTranscript, tokenize, type Token } from './tokenizer.ts'
export type { CommandParse, MessageBody } from './types.ts'
