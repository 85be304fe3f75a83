import type { Platform } from '@sayso/core/command'

/** Hands a command to another app. Rejections can contain the message text: never log them. */
export interface LinkOpener {
  /** The platform whose link formats apply. */
  getPlatform(): Platform
  canOpenUrl(url: string): Promise<boolean>
  openUrl(url: string): Promise<void>
  /** Android only. Passes `text` as an intent extra. May resolve only when the user returns. */
  composeSms(recipient: string, text: string): Promise<void>
  copyText(text: string): Promise<void>
  openSystemSettings(): Promise<void>
}
