/** Links that open this app: from a widget, a control, Siri, a shortcut or any other app. */
export interface LaunchLinks {
  /** Returns the newest link and clears it, so that no later call or reload sees it again. */
  consumeUrl(): string | null
  /** Calls `listener` when a link arrives while the app is running. */
  onUrlReceived(listener: () => void): void
}
