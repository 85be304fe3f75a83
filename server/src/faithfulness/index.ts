export { isFaithfulRephrasing } from './is-faithful-rephrasing.ts'
