export { resolveCommand } from './resolve-command.ts'
export type * from './types.ts'
