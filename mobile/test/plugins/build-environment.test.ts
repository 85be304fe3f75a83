import { expect, test } from 'vitest'
import { readBuildEnvironment } from '../../plugins/build-environment'

const EXPO_PUBLIC_SERVER_URL = 'https://sayso.example'

test('the default variant is production', () => {
  expect(readBuildEnvironment({ EXPO_PUBLIC_SERVER_URL })).toEqual({
    variant: 'production',
    serverUrl: 'https://sayso.example',
    buildNumber: 1,
  })
})

test.each([undefined, '', 'sayso.example', 'https://', 'http://sayso.example', 'localhost:8787'])(
  'a release rejects the server URL %j',
  (serverUrl) => {
    const environment = serverUrl === undefined ? {} : { EXPO_PUBLIC_SERVER_URL: serverUrl }
    expect(() => readBuildEnvironment(environment)).toThrow('EXPO_PUBLIC_SERVER_URL must')
  }
)

test('the development variant accepts an http URL', () => {
  const environment = {
    APP_VARIANT: 'development',
    EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:8787',
  }
  expect(readBuildEnvironment(environment).serverUrl).toBe('http://127.0.0.1:8787')
})

test.each([
  ['APP_VARIANT', 'staging'],
  ['BUILD_NUMBER', '1.5'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => readBuildEnvironment({ EXPO_PUBLIC_SERVER_URL, [name]: value })).toThrow(name)
})
