import type { ParseRequest, ParseResponse } from '@sayso/core/command'

export interface ParseClient {
  /** Resolves to null on a timeout, an abort, a network failure, an error status or an invalid body. */
  requestParse(request: ParseRequest, signal: AbortSignal): Promise<ParseResponse | null>
}
