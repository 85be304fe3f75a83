import { spawnSync } from 'node:child_process'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'

const CASES_DIRECTORY = join(import.meta.dirname, 'cases')
const CONTACTS_OPTION = ['--contacts', join(CASES_DIRECTORY, 'contacts.json')]

function runTool(name: string, options: string[], input = '') {
  const script = join(import.meta.dirname, `../../tools/${name}.ts`)
  return spawnSync(process.execPath, ['--import', 'tsx', script, ...options], {
    input,
    encoding: 'utf8',
  })
}

function runUnderstand(options: string[], texts: string[]) {
  const input = texts.map((text) => JSON.stringify({ text, language: 'en' })).join('\n')
  return runTool('understand', options, input)
    .stdout.trim()
    .split('\n')
    .map((line) => JSON.parse(line))
}

describe('understand', () => {
  it('prints one result for each line', () => {
    expect(
      runUnderstand(CONTACTS_OPTION, ['Tell Tess that I miss her', 'Call Sparrow', 'Hello'])
    ).toEqual([
      {
        action: 'message',
        contactQuery: 'Tess',
        channel: null,
        messageText: 'I miss you',
        people: ['tess'],
        sure: false,
        url: 'sms:+12025550143&body=I%20miss%20you',
      },
      {
        action: 'call',
        contactQuery: 'Sparrow',
        channel: 'phone',
        messageText: null,
        people: ['tess'],
        sure: true,
        url: 'tel:+12025550143',
      },
      {
        action: 'none',
        contactQuery: null,
        channel: null,
        messageText: null,
        people: [],
        sure: false,
        url: null,
      },
    ])
  })

  it('does not rephrase with --basic', () => {
    expect(runUnderstand(['--basic'], ['Tell Tess that I miss her'])).toMatchObject([
      { messageText: 'I miss her' },
    ])
  })

  it('builds the link for --platform', () => {
    const results = runUnderstand(
      [...CONTACTS_OPTION, '--platform', 'android'],
      ['Text Tess I left']
    )
    expect(results).toMatchObject([{ url: 'sms:+12025550143?body=I%20left' }])
  })

  it('fails with the line number of an invalid row', () => {
    const result = runTool('understand', [], '\n{"text":"Call Tess","language":"fr"}')
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('stdin:2') })
  })
})

describe('eval', () => {
  it('prints the misses, then the measures', () => {
    expect(runTool('eval', [CASES_DIRECTORY]).stdout).toMatch(
      /^everyday.jsonl: Ring Tess.*Everyday wholly right \(en\) +50.0% +1\/2/s
    )
  })

  it('fails for a directory without cases', () => {
    const result = runTool('eval', [join(import.meta.dirname, '../../tools')])
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('has no commands-*'),
    })
  })
})
