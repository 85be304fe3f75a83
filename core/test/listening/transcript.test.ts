import { expect, test } from 'vitest'
import {
  applyFinal,
  applyPartial,
  createTranscript,
  getTranscriptText,
} from '../../src/listening/transcript.ts'

/** Each result is `partial: text`, `paused: text` (a partial after a silence) or `final: text`. */
function applyResults(results) {
  let transcript = createTranscript('')
  for (const result of results) {
    const [kind, text] = result.split(':')
    transcript =
      kind === 'final'
        ? applyFinal(transcript, text)
        : applyPartial(transcript, text, kind === 'paused' ? 2_000 : 200)
  }
  return getTranscriptText(transcript)
}

test.each([
  ['a revised word', ['partial: Call Tom', 'partial: Call Mom'], 'Call Mom'],
  ['a complete revision', ['partial: I scream', 'partial: ice cream'], 'ice cream'],
  [
    'a revision after a pause',
    ['partial: Call Mary Ann', 'paused: Call Marianne'],
    'Call Marianne',
  ],
  ['a joined word', ['partial: face time', 'paused: FaceTime'], 'FaceTime'],
  [
    'formatted digits',
    ['partial: call four one five five five five', 'paused: Call 415555'],
    'Call 415555',
  ],
  ['a final that repeats the partial', ['partial: Call Mom', 'final: Call Mom'], 'Call Mom'],
  ['a final that revises the partial', ['partial: call tom', 'final: Call Mom.'], 'Call Mom.'],
  ['a repeated final', ['final: Call Mom', 'final: call mom.', 'final: Call Mom'], 'Call Mom'],
  [
    'a cumulative partial',
    ['final: Text Anna.', 'partial: Text Anna. I left'],
    'Text Anna. I left',
  ],
  [
    'a cumulative final',
    ['final: Text Anna', 'partial: I left', 'final: Text Anna I left'],
    'Text Anna I left',
  ],
  [
    'a final that repeats all segments',
    ['final: Text Anna', 'final: I left', 'final: Text Anna, I left.'],
    'Text Anna I left',
  ],
])('%s is not appended', (_description, results, expected) => {
  expect(applyResults(results)).toBe(expected)
})

test.each([
  [
    'a phrase said twice',
    ['partial: I know', 'final: I know', 'partial: I know', 'final: I know'],
    'I know I know',
  ],
  [
    'a phrase repeated and extended',
    ['final: I know', 'partial: I', 'partial: I know', 'final: I know you'],
    'I know I know you',
  ],
  ['an empty partial', ['partial: Call Mom', 'partial:'], 'Call Mom'],
  ['an empty final', ['partial: Call Mom', 'final:'], 'Call Mom'],
  [
    'a restart after a pause',
    ['partial: Text Anna', 'paused: Start', 'partial: Start now'],
    'Text Anna Start now',
  ],
  ['a restart after one word', ['partial: Call', 'paused: Mom'], 'Call Mom'],
  [
    'a restart with the same first word',
    ['partial: I am late', 'paused: I', 'partial: I know'],
    'I am late I know',
  ],
  ['a restart with digits', ['partial: the code is', 'paused: 4155'], 'the code is 4155'],
  [
    'a restart with several words',
    ['partial: Text Anna hello', 'paused: see you soon'],
    'Text Anna hello see you soon',
  ],
  [
    'a final for later words only',
    ['partial: Напиши Анні що я вже їду', 'final: Чекай мене'],
    'Напиши Анні що я вже їду Чекай мене',
  ],
])('%s loses no word', (_description, results, expected) => {
  expect(applyResults(results)).toBe(expected)
})
