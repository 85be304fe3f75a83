import * as v from 'valibot'
import { formatIssues } from '../validation/index.ts'
import { environmentSchema } from './environment-schema.ts'

export type Environment = Record<string, string | undefined>

export interface Config {
  databaseUrl: string
  databaseTimeoutMs: number
  host: string
  port: number
  allowedOrigins: string[]
  trustedProxies: string[]
  installLimitPerDay: number
  addressLimitPerMinute: number
  logLevel: string
  model: ModelConfig | null
}

export interface ModelConfig {
  baseUrl: string
  name: string
  apiKey: string | undefined
  timeoutMs: number
  maxConcurrency: number
  reasoningEffort: string | undefined
}

/** Validates `environment`, where a blank variable counts as unset. The error lists every fault. */
export function loadConfig(environment: Environment): Config {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value)
  const result = v.safeParse(environmentSchema, Object.fromEntries(variables))
  if (!result.success) throw new Error(formatIssues(result.issues, 'The environment'))

  const settings = result.output
  return {
    databaseUrl: settings.DATABASE_URL,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_MS,
    host: settings.HOST,
    port: settings.PORT,
    allowedOrigins: settings.ALLOWED_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    installLimitPerDay: settings.INSTALL_LIMIT_PER_DAY,
    addressLimitPerMinute: settings.ADDRESS_LIMIT_PER_MINUTE,
    logLevel: settings.LOG_LEVEL,
    model: getModelConfig(settings),
  }
}

function getModelConfig(settings: v.InferOutput<typeof environmentSchema>): ModelConfig | null {
  if (!settings.MODEL_URL || !settings.MODEL_NAME) return null
  const effort = settings.MODEL_REASONING_EFFORT
  return {
    baseUrl: settings.MODEL_URL,
    name: settings.MODEL_NAME,
    apiKey: settings.MODEL_API_KEY,
    timeoutMs: settings.MODEL_TIMEOUT_MS,
    maxConcurrency: settings.MODEL_MAX_CONCURRENCY,
    reasoningEffort: effort === 'omit' ? undefined : effort,
  }
}
