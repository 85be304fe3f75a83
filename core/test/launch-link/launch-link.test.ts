import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildListenLink, buildRepeatLink, parseLaunchLink } from '../../src/launch-link/index.ts'

describe('parseLaunchLink', () => {
  it.each([
    buildListenLink('sayso'),
    'sayso-dev://?listen=1',
    'sayso:///?listen=1',
    'sayso:?listen=1',
    'SAYSO://?listen=1',
    'sayso://?source=shortcut&listen=1',
    'sayso://?listen=1#fragment',
  ])('parses %s as a listen request', (url) => {
    expect(parseLaunchLink(url)).toEqual({ type: 'listen' })
  })

  it.each([
    '',
    'sayso://',
    'sayso://?listen',
    'sayso://?listen=0',
    'sayso://?listen=11',
    'sayso://?unlisten=1',
    'sayso://#?listen=1',
    'sayso://confirm',
    'sayso://confirm?listen=1',
    'sayso:///plans?repeat=abc',
    'sayso://?repeat=',
    'sayso://?repeat=%E0%A4%A',
    'sayso://?repeat=../settings',
    `sayso://?repeat=${'a'.repeat(65)}`,
    'sayso://?repeat=first&repeat=second',
    'sayso://?listen=1&repeat=abc',
  ])('parses %j as a request to open Speak', (url) => {
    expect(parseLaunchLink(url)).toEqual({ type: 'open' })
  })

  it('ignores a recipient and a text that are added to a repeat link', () => {
    expect(parseLaunchLink('sayso://?repeat=abc&target=%2B15550100&text=hi')).toEqual({
      type: 'repeat',
      historyId: 'abc',
    })
  })

  it('recovers the id from any repeat link', () => {
    fc.assert(
      fc.property(fc.uuid(), (historyId) => {
        const request = parseLaunchLink(buildRepeatLink('sayso', historyId))
        expect(request).toEqual({ type: 'repeat', historyId })
      })
    )
  })

  it('opens Speak for any link with a path, whatever its query', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z_+-]+$/), fc.string({ unit: 'binary' }), (path, rest) => {
        expect(parseLaunchLink(`sayso://${path}?listen=1&${rest}`)).toEqual({ type: 'open' })
      })
    )
  })
})
