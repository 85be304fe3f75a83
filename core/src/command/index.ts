export * from './limits.ts'
export * from './parse-contract.ts'
export * from './vocabulary.ts'
