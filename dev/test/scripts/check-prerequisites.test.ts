import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { beforeEach, describe, expect, it } from 'vitest'
import { findChromium } from '../../scripts/chromium'

const SCRIPT_PATH = path.resolve(import.meta.dirname, '../../scripts/check-prerequisites.ts')

let directory
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'sayso-path-'))
  symlinkSync(process.execPath, path.join(directory, 'chromium-browser'))
  return () => rmSync(directory, { recursive: true })
})

describe('findChromium', () => {
  it('finds the browser on PATH', () => {
    expect(findChromium({ PATH: directory })).toBe(path.join(directory, 'chromium-browser'))
  })

  it('prefers CHROMIUM_PATH', () => {
    expect(findChromium({ PATH: directory, CHROMIUM_PATH: process.execPath })).toBe(
      process.execPath
    )
  })
})

describe('check:prerequisites', () => {
  it('passes silently when the browser and the database are present', () => {
    expect(runCheck({ CHROMIUM_PATH: process.execPath })).toMatchObject({ status: 0, stderr: '' })
  })

  it('fails in one line when the browser is missing', () => {
    expect(runCheck({ CHROMIUM_PATH: path.join(directory, 'missing') })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Chromium was not found .* set CHROMIUM_PATH\.\n$/),
    })
  })

  it('fails in one line when the database is missing', () => {
    const DATABASE_URL = `postgres:///postgres?host=${directory}`
    expect(runCheck({ CHROMIUM_PATH: process.execPath, DATABASE_URL })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^The database is unavailable .* set DATABASE_URL\.\n$/),
    })
  })
})

function runCheck(environment) {
  const env = { ...process.env, ...environment }
  return spawnSync(process.execPath, ['--import=tsx', SCRIPT_PATH], { env, encoding: 'utf8' })
}
