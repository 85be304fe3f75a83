import { speakStates } from './speak'

/** Every designed state of every screen. The accessibility test and the screenshots share this list. */
export const screenStates = [...speakStates]
