import { PARSE_TIMEOUT_MS } from '@sayso/core/command'
import proxyAddress from 'proxy-addr'
import * as v from 'valibot'

// One second of the app's timeout is reserved for the network and the rate count.
const MAX_MODEL_TIMEOUT_MS = PARSE_TIMEOUT_MS - 1_000
const MAX_INT32 = 2 ** 31 - 1
const DIGITS = /^\d+$/
const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const
const REASONING_EFFORTS = ['none', 'low', 'medium', 'high', 'omit'] as const

// No message quotes the rejected value, because a URL may contain a password.
export const environmentSchema = v.pipe(
  v.object(
    {
      DATABASE_URL: createUrlSchema(['postgres:', 'postgresql:']),
      DATABASE_TIMEOUT_MS: v.optional(createIntegerSchema(1, MAX_INT32), '450'),
      HOST: v.optional(v.string(), '127.0.0.1'),
      PORT: v.optional(createIntegerSchema(0, 65_535), '8787'),
      ALLOWED_ORIGINS: v.optional(
        createListSchema(isOrigin, 'origins with no path, such as https://app.example.com'),
        ''
      ),
      TRUSTED_PROXIES: v.optional(
        createListSchema(isProxyRange, 'IP addresses, subnets, loopback or uniquelocal'),
        'loopback'
      ),
      INSTALL_LIMIT_PER_DAY: v.optional(createIntegerSchema(1, MAX_INT32), '500'),
      ADDRESS_LIMIT_PER_MINUTE: v.optional(createIntegerSchema(1, MAX_INT32), '120'),
      LOG_LEVEL: v.optional(createEnumSchema(LOG_LEVELS), 'info'),
      MODEL_URL: v.optional(createUrlSchema(['http:', 'https:'])),
      MODEL_NAME: v.optional(v.string()),
      MODEL_API_KEY: v.optional(v.string()),
      MODEL_TIMEOUT_MS: v.optional(createIntegerSchema(1, MAX_MODEL_TIMEOUT_MS), '2500'),
      MODEL_MAX_CONCURRENCY: v.optional(createIntegerSchema(1, MAX_INT32), '4'),
      MODEL_REASONING_EFFORT: v.optional(createEnumSchema(REASONING_EFFORTS), 'none'),
    },
    'is required'
  ),
  v.check(
    (settings) => (settings.MODEL_URL === undefined) === (settings.MODEL_NAME === undefined),
    'must set both MODEL_URL and MODEL_NAME, or neither'
  )
)

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  const prefixes = protocols.map((protocol) => `${protocol}//`)
  return v.pipe(
    v.string(),
    v.check(
      (url) => URL.canParse(url) && prefixes.some((prefix) => url.startsWith(prefix)),
      `must be a URL that starts with ${prefixes.join(' or ')}`
    )
  )
}

function createIntegerSchema(min: number, max: number): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => DIGITS.test(text) && Number(text) >= min && Number(text) <= max,
      `must be an integer from ${min} to ${max}`
    ),
    v.transform(Number)
  )
}

function createEnumSchema<Option extends string>(
  options: readonly Option[]
): v.GenericSchema<Option> {
  return v.picklist(options, `must be one of: ${options.join(', ')}`)
}

function createListSchema(
  isValidItem: (item: string) => boolean,
  itemDescription: string
): v.GenericSchema<string, string[]> {
  return v.pipe(
    v.string(),
    v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    v.everyItem(isValidItem, `must be a comma-separated list of ${itemDescription}`)
  )
}

function isOrigin(text: string): boolean {
  return URL.canParse(text) && new URL(text).origin === text
}

function isProxyRange(text: string): boolean {
  // proxy-addr would read a hop count such as "1" as the address 0.0.0.1.
  if (DIGITS.test(text)) return false
  try {
    proxyAddress.compile(text)
    return true
  } catch {
    return false
  }
}
