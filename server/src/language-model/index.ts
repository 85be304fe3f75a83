export { createModelRephraser, warmUpModel } from './model-rephraser.ts'
