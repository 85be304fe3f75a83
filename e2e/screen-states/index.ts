import { allowanceStates } from './allowance'
import { confirmStates } from './confirm'
import { historyStates } from './history'
import { plansStates } from './plans'
import { settingsStates } from './settings'
import { speakStates } from './speak'

/** Every designed state of every screen. The accessibility test and the screenshots share this list. */
export const screenStates = [
  ...speakStates,
  ...confirmStates,
  ...allowanceStates,
  ...historyStates,
  ...plansStates,
  ...settingsStates,
]
