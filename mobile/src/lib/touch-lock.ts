import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'

/** Slightly longer than the system's double-tap timeout. */
const TOUCH_LOCK_MS = 350

const touchLockStore = createStore(() => false)
let unlockTimer: ReturnType<typeof setTimeout> | undefined

/**
 * Makes every screen ignore touches briefly. Call it when a tap replaces what is under the finger:
 * the second tap of a double tap could otherwise land on another control and start a call.
 */
export function lockTouches(): void {
  clearTimeout(unlockTimer)
  unlockTimer = setTimeout(() => touchLockStore.setState(false), TOUCH_LOCK_MS)
  touchLockStore.setState(true)
}

export function addTouchLock<Arguments extends unknown[]>(
  handlePress: ((...pressArguments: Arguments) => void) | null | undefined
): (...pressArguments: Arguments) => void {
  return (...pressArguments) => {
    lockTouches()
    handlePress?.(...pressArguments)
  }
}

export function useIsTouchLocked(): boolean {
  return useStore(touchLockStore)
}
