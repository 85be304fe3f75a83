import fc from 'fast-check'
import { expect, test } from 'vitest'
import { getTranscriptText } from '../../src/listening/index.ts'
import { createSimulation } from './simulation.ts'

const mostlyTrue = fc.nat(9).map((value) => value > 0)
const conditions = fc.record({ hasCommandsLeft: mostlyTrue, hasPermission: mostlyTrue })

const userEvent = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constantFrom('press', 'launch-link'), conditions }),
  },
  { weight: 3, arbitrary: fc.constant({ type: 'release' }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'press-cancelled',
        'cancel',
        'interrupt',
        'start-typing',
        'submit',
        'auto-finish'
      ),
    }),
  },
  fc.record({ type: fc.constant('permission-result'), isGranted: mostlyTrue }),
  fc.record({ type: fc.constant('parse-result'), parseId: fc.nat(3), isCommand: fc.boolean() })
)
const errorCode = fc.constantFrom(
  'no-speech',
  'busy',
  'network',
  'interrupted',
  'permission-denied',
  'language-unavailable'
)

const actionSequence = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: fc.tuple(fc.constant('sendEvent'), userEvent) },
    { weight: 5, arbitrary: fc.constant(['emitWord']) },
    { weight: 3, arbitrary: fc.constant(['emitStart']) },
    { weight: 3, arbitrary: fc.tuple(fc.constantFrom('emitFinal', 'emitEnd', 'emitStaleFinal')) },
    {
      weight: 3,
      arbitrary: fc.tuple(
        fc.constant('advanceTime'),
        fc.constantFrom(50, 350, 450, 900, 2_000, 130_000)
      ),
    },
    fc.tuple(fc.constant('emitError'), errorCode)
  ),
  { maxLength: 120, size: 'max' }
)

function checkAfterEveryAction(assertInvariant) {
  fc.assert(
    fc.property(actionSequence, (actions) => {
      const simulation = createSimulation()
      for (const [method, argument] of actions) {
        simulation[method](argument)
        assertInvariant(simulation.getSnapshot())
      }
    })
  )
}

test('at most one recognition exists at a time', () => {
  checkAfterEveryAction(({ overlappingStartCount }) => expect(overlappingStartCount).toBe(0))
})

test('the microphone is open only while the orb is listening', () => {
  checkAfterEveryAction(({ state, recognizerStatus }) => {
    expect(recognizerStatus === 'open' && state.orb.status !== 'listening').toBe(false)
  })
})

test('every word of the dictation is in the transcript exactly once, in order', () => {
  checkAfterEveryAction(({ state, spokenWords }) => {
    expect(getTranscriptText(state.transcript)).toBe(
      state.orb.status === 'idle' ? '' : spokenWords.join(' ')
    )
  })
})

test('every word of the dictation is passed to the draft', () => {
  checkAfterEveryAction(({ savedText, spokenWords }) =>
    expect(savedText).toBe(spokenWords.join(' '))
  )
})

test('every sequence can return to idle with the audio released', () => {
  fc.assert(
    fc.property(actionSequence, (actions) => {
      const simulation = createSimulation()
      for (const [method, argument] of actions) simulation[method](argument)
      simulation.sendEvent({ type: 'cancel' })
      simulation.advanceTime(10_000)
      expect(simulation.getSnapshot().state).toMatchObject({
        orb: { status: 'idle' },
        recognition: null,
        isAudioAcquired: false,
      })
    })
  )
})
