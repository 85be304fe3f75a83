import { describe, expect, it } from 'vitest'
import { loadConfig } from '../../src/config/index.ts'

const DATABASE_URL = 'postgres://sayso@db.example.com/sayso'
const MODEL_ENVIRONMENT = {
  DATABASE_URL,
  MODEL_URL: 'http://model.example.com/v1',
  MODEL_NAME: 'm',
}

describe('loadConfig', () => {
  it('defaults to loopback, no browser origins and no model', () => {
    expect(loadConfig({ DATABASE_URL })).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      allowedOrigins: [],
      trustedProxies: ['loopback'],
      installLimitPerDay: 500,
      model: null,
    })
  })

  it('fits the default connection and query timeouts into one second', () => {
    expect(2 * loadConfig({ DATABASE_URL }).databaseTimeoutMs).toBeLessThan(1_000)
  })

  it('treats a blank variable as unset', () => {
    expect(loadConfig({ DATABASE_URL, PORT: ' ', MODEL_URL: '' })).toEqual(
      loadConfig({ DATABASE_URL })
    )
  })

  it('splits a list on commas and spaces', () => {
    const config = loadConfig({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, loopback,' })
    expect(config.trustedProxies).toEqual(['10.0.0.0/8', 'loopback'])
  })

  it.each([
    ['DATABASE_URL', 'mysql://db.example.com/sayso'],
    ['PORT', '65536'],
    ['PORT', 'http'],
    ['INSTALL_LIMIT_PER_DAY', '0'],
    ['INSTALL_LIMIT_PER_DAY', '1.000'],
    ['ALLOWED_ORIGINS', '*'],
    ['ALLOWED_ORIGINS', 'https://app.example.com/path'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '1'],
    ['LOG_LEVEL', 'loud'],
    ['MODEL_URL', 'model.example.com:8080'],
    ['MODEL_TIMEOUT_MS', '4000'],
  ])('rejects %s=%s and names the variable', (name, value) => {
    expect(() => loadConfig({ ...MODEL_ENVIRONMENT, [name]: value })).toThrow(`${name} must be`)
  })

  it('lists every fault in one error', () => {
    expect(() => loadConfig({ PORT: '-1' })).toThrow(
      new Error('DATABASE_URL is required. PORT must be an integer from 0 to 65535.')
    )
  })

  it('does not quote a rejected URL', () => {
    expect(() => loadConfig({ DATABASE_URL: 'sayso:password@db' })).toThrow(
      new Error('DATABASE_URL must be a URL that starts with postgres:// or postgresql://.')
    )
  })

  it.each(['MODEL_URL', 'MODEL_NAME'])('rejects a model without %s', (name) => {
    expect(() => loadConfig({ ...MODEL_ENVIRONMENT, [name]: undefined })).toThrow(
      'must set both MODEL_URL and MODEL_NAME'
    )
  })
})
