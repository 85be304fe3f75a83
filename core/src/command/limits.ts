export const MAX_MESSAGE_LENGTH = 2_000
export const MAX_TRANSCRIPT_LENGTH = 10_000
export const MAX_REQUEST_BYTES = 64 * 1024

/** How long the app waits for `POST /parse` before it uses the on-device parser. */
export const PARSE_TIMEOUT_MS = 4_000
