/** `inactive` is iOS only: a system dialog, an incoming call or the app switcher covers the app. */
export type AppStatus = 'active' | 'inactive' | 'background'

export interface AppLifecycle {
  getStatus(): AppStatus
  onChange(listener: (status: AppStatus) => void): void
}
