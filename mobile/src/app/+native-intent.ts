/**
 * Keeps links away from the router, so that another app can't open an arbitrary screen. The launch
 * flow handles every link instead. Null tells the router not to navigate.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null
}
