export { interpretCommand } from './interpret-command.ts'
export { builtInRephraser, type Rephraser } from './rephraser.ts'
