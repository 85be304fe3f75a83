export interface Throttle<Value> {
  scheduleCall(value: Value): void
  flushPendingCall(): void
}

/**
 * Calls `callback` with the latest value at most once per `intervalMs`, and never later than
 * `intervalMs` after a value arrives. lodash's throttle does not guarantee the second bound.
 */
export function createThrottle<Value>(
  callback: (value: Value) => void,
  intervalMs: number
): Throttle<Value> {
  let pendingCall: { value: Value } | null = null
  let isIntervalRunning = false

  function flushPendingCall(): void {
    const call = pendingCall
    pendingCall = null
    if (call) callback(call.value)
  }

  function startNextInterval(): void {
    isIntervalRunning = pendingCall !== null
    if (isIntervalRunning) setTimeout(startNextInterval, intervalMs)
    flushPendingCall()
  }

  return {
    scheduleCall(value) {
      pendingCall = { value }
      if (!isIntervalRunning) startNextInterval()
    },
    flushPendingCall,
  }
}
