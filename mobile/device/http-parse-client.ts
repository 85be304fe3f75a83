import { PARSE_TIMEOUT_MS, parseResponseSchema } from '@sayso/core/command'
import axios from 'axios'
import * as v from 'valibot'
import type { ParseClient } from '@/ports/parse-client'

export function createHttpParseClient(serverUrl: string): ParseClient {
  const httpClient = axios.create({ baseURL: serverUrl, timeout: PARSE_TIMEOUT_MS })
  return {
    async requestParse(request, signal) {
      // On iOS, axios's `timeout` limits idle time only, so a slow response needs its own deadline.
      const controller = new AbortController()
      const deadlineTimer = setTimeout(() => controller.abort(), PARSE_TIMEOUT_MS)
      signal.addEventListener('abort', () => controller.abort())
      try {
        const response = await httpClient.post('/parse', request, { signal: controller.signal })
        return v.parse(parseResponseSchema, response.data)
      } catch {
        return null
      } finally {
        clearTimeout(deadlineTimer)
      }
    },
  }
}
