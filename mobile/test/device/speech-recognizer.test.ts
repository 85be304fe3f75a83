import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createRecognizer } from '../../device/speech/create-recognizer'
import { buildRecognitionOptions } from '../../device/speech/recognition-options'
import { loadSpeakDriver } from '../support/speak-driver'

const IOS_17 = { os: 'ios', osVersion: 17, region: 'US' }
const IOS_18 = { os: 'ios', osVersion: 18, region: 'US' }
const ANDROID_12 = { os: 'android', osVersion: 31, region: 'US' }
const ANDROID_14 = { os: 'android', osVersion: 34, region: 'US' }

const IOS_START = [['start'], ['audiostart']]
const ANDROID_START = [['audiostart'], ['start']]
const END = [['audioend'], ['end']]
const buildPartial = (transcript) => ['result', { isFinal: false, results: [{ transcript }] }]
const buildFinal = (transcript) => ['result', { isFinal: true, results: [{ transcript }] }]
const buildError = (error) => ['error', { error }]

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

function createMockSpeechModule() {
  const listeners = {}
  return {
    addListener: (name, listener) => (listeners[name] = listener),
    emitEvents: (events) => events.forEach(([name, payload]) => listeners[name]?.(payload)),
    start: vi.fn(),
    stop: vi.fn(),
    abort: vi.fn(),
    getPermissionsAsync: vi.fn(async () => ({ granted: true })),
    getMicrophonePermissionsAsync: vi.fn(),
    getSpeechRecognitionServices: vi.fn(() => []),
    setAudioSessionActiveIOS: vi.fn(),
  }
}

async function startListening(device, speechModule = createMockSpeechModule()) {
  const app = await loadSpeakDriver({ recognizer: createRecognizer(speechModule, device) })
  app.tapOrb()
  return { app, speechModule }
}

test.each([
  {
    name: 'iOS 17: one growing partial and one final after the stop',
    device: IOS_17,
    beforeStop: [...IOS_START, buildPartial('Text'), buildPartial('Text Anna I left')],
    afterStop: [buildFinal('Text Anna, I left.'), ...END],
    expected: 'Text Anna, I left.',
  },
  {
    name: 'iOS 17: the final is delivered three times',
    device: IOS_17,
    beforeStop: [...IOS_START, buildPartial('Call'), buildPartial('Call Mom')],
    afterStop: [buildFinal('Call Mom'), buildFinal('Call Mom'), buildFinal('Call Mom'), ...END],
    expected: 'Call Mom',
  },
  {
    name: 'iOS 18: a final at a pause, a leading space, and an empty last final',
    device: IOS_18,
    beforeStop: [
      ...IOS_START,
      buildPartial('Text Anna I left'),
      buildFinal('Text Anna I left.'),
      buildPartial(' See you'),
    ],
    afterStop: [['result', { isFinal: true, results: [] }], ...END],
    expected: 'Text Anna I left. See you',
  },
  {
    name: 'iOS 18: the partial restarts without a final',
    device: IOS_18,
    beforeStop: [
      ...IOS_START,
      buildPartial('Text Anna that the train is late'),
      buildPartial('Start'),
      buildPartial('Start without me'),
    ],
    afterStop: [buildFinal('Start without me'), ...END],
    expected: 'Text Anna that the train is late Start without me',
  },
  {
    name: 'Android 14: a final per segment, with nomatch for an empty one',
    device: ANDROID_14,
    beforeStop: [
      ...ANDROID_START,
      buildFinal('text Anna I left'),
      ['nomatch'],
      buildPartial('see you'),
    ],
    afterStop: [buildFinal(' see you soon'), ...END],
    expected: 'text Anna I left see you soon',
  },
  {
    name: 'Android 14: a client error instead of a final after the stop',
    device: ANDROID_14,
    beforeStop: [...ANDROID_START, buildPartial('Call Mom')],
    afterStop: [buildError('client'), ...END],
    expected: 'Call Mom',
  },
  {
    name: 'Android 12: recognition ends at every silence',
    device: ANDROID_12,
    beforeStop: [
      ...ANDROID_START,
      buildFinal('text Anna I left'),
      ...END,
      ...ANDROID_START,
      buildPartial('see you'),
    ],
    afterStop: [['nomatch'], buildError('no-speech'), ...END],
    expected: 'text Anna I left see you',
  },
])('$name', async ({ device, beforeStop, afterStop, expected }) => {
  const { app, speechModule } = await startListening(device)
  speechModule.emitEvents(beforeStop)
  await vi.advanceTimersByTimeAsync(500)
  app.tapOrb()
  speechModule.emitEvents(afterStop)
  await vi.advanceTimersByTimeAsync(5_000)
  expect(app.parseClient.requestParse.mock.calls.map(([request]) => request.transcript)).toEqual([
    expected,
  ])
  expect(app.getUsedCount()).toBe(1)
})

describe('native errors', () => {
  test('not-allowed with no end event does not block the next tap', async () => {
    const { app, speechModule } = await startListening(IOS_17)
    speechModule.emitEvents([buildError('not-allowed')])
    await vi.advanceTimersByTimeAsync(2_000)
    app.tapOrb()
    expect(speechModule.start).toHaveBeenCalledTimes(2)
  })

  test('an unsupported language is retried once with the fallback service', async () => {
    const { app, speechModule } = await startListening(ANDROID_14)
    speechModule.getSpeechRecognitionServices.mockReturnValue(['com.google.android.tts'])
    for (let index = 0; index < 2; index += 1) {
      speechModule.emitEvents([buildError('language-not-supported'), ...END])
      await vi.advanceTimersByTimeAsync(1_000)
    }
    const services = speechModule.start.mock.calls.map(
      ([options]) => options.androidRecognitionServicePackage
    )
    expect(services).toEqual([undefined, 'com.google.android.tts'])
    expect(app.getOrb().cause).toBe('language-unavailable')
  })

  test('an exception from start is shown as an error', async () => {
    const speechModule = createMockSpeechModule()
    speechModule.start.mockImplementation(() => {
      throw new Error('SpeechRecognition is not defined')
    })
    const { app } = await startListening(ANDROID_12, speechModule)
    expect(app.getOrb().cause).toBe('service-unavailable')
  })

  test('a start event with no request is aborted', () => {
    const speechModule = createMockSpeechModule()
    createRecognizer(speechModule, IOS_17)
    speechModule.emitEvents(IOS_START)
    expect(speechModule.abort).toHaveBeenCalledOnce()
  })
})

test('the iOS audio session is deactivated after listening', async () => {
  const { app, speechModule } = await startListening(IOS_18)
  speechModule.emitEvents(IOS_START)
  app.listeningFlow.cancelCommand()
  speechModule.emitEvents([buildError('aborted'), ...END])
  expect(speechModule.setAudioSessionActiveIOS.mock.calls).toEqual([
    [false, { notifyOthersOnDeactivation: true }],
  ])
})

test.each([
  [-2, 0],
  [5, 0.5],
  [14, 1],
])('native volume %i is level %f', async (value, expected) => {
  const { app, speechModule } = await startListening(ANDROID_14)
  speechModule.emitEvents([
    ['volumechange', { value: 3 }],
    ['volumechange', { value }],
  ])
  expect(app.stores.volume.getState()).toBe(expected)
})

test.each([
  [{ status: 'undetermined' }, 'undetermined', 'undetermined'],
  [{ status: 'denied', restricted: true }, 'granted', 'restricted'],
  [{ status: 'denied' }, 'denied', 'microphone-denied'],
  [{ status: 'denied' }, 'granted', 'speech-denied'],
])('permission %o with microphone %s is %s', async (response, microphoneStatus, expected) => {
  const speechModule = createMockSpeechModule()
  speechModule.getPermissionsAsync.mockResolvedValue(response)
  speechModule.getMicrophonePermissionsAsync.mockResolvedValue({ status: microphoneStatus })
  expect(await createRecognizer(speechModule, IOS_18).getPermission()).toBe(expected)
})

describe('recognition options', () => {
  test.each([
    ['uk', 'US', 'uk-UA'],
    ['en', 'GB', 'en-GB'],
    ['en', 'UA', 'en-US'],
    ['en', null, 'en-US'],
  ])('language %s in region %s uses %s', (language, region, expected) => {
    expect(buildRecognitionOptions(language, { ...IOS_18, region }).lang).toBe(expected)
  })

  test.each([
    [ANDROID_14, { EXTRA_MASK_OFFENSIVE_WORDS: false }],
    [ANDROID_12, undefined],
  ])('%o gets the intent options %o', (device, expected) => {
    expect(buildRecognitionOptions('en', device).androidIntentOptions).toEqual(expected)
  })
})
