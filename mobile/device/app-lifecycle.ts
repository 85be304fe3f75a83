import { AppState, type AppStateStatus } from 'react-native'
import type { AppLifecycle, AppStatus } from '@/ports/app-lifecycle'

export const systemAppLifecycle: AppLifecycle = {
  getStatus: () => convertAppState(AppState.currentState),
  onChange: (listener) =>
    AppState.addEventListener('change', (state) => listener(convertAppState(state))),
}

function convertAppState(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive'
}
