import type { Language } from '@sayso/core/command'

export interface ScreenNavigator {
  /** Dismisses every modal and selects the Speak tab. */
  showSpeak(): void
  /** Presents Confirm, unless it is already presented. */
  showConfirm(): void
  /** Dismisses every modal and leaves the selected tab unchanged. */
  dismissModals(): void
}

/** Services that have one implementation for all entry points. Only tests replace them. */
export interface SystemServices {
  navigator: ScreenNavigator
  createUuid(): string
  getDeviceLanguage(): Language
  /** An ISO 3166-1 alpha-2 code, or null when the device reports none. */
  getDeviceRegion(): string | null
}
