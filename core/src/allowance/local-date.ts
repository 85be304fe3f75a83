export const DAY_MS = 24 * 60 * 60 * 1000

/** The date of `timestamp` in the device's current time zone, as YYYY-MM-DD. */
export function getLocalDate(timestamp: number): string {
  const date = new Date(timestamp)
  const utcMidnight = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())
  return new Date(utcMidnight).toISOString().slice(0, 10)
}

/** Negative when `endDate` is earlier. Both dates parse as UTC, so daylight saving has no effect. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS
}
