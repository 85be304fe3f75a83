import type { Language } from '@sayso/core/command'
import type { RecognitionRequest, Recognizer } from '@/ports/recognizer'
import { recognizerControls } from './recognizer-controls'

export const DEFAULT_PHRASES: Record<Language, string> = {
  en: 'Tell Anna that I love her',
  uk: 'Скажи Анні, що я її люблю',
}

const EVENT_LATENCY_MS = 40
const VOLUME_INTERVAL_MS = 50
const NOISE_LEVEL = 0.06

/** Speaks the configured phrase once per dictation, word by word, across restarts. */
export function createScriptedRecognizer(): Recognizer {
  let activeRequest: RecognitionRequest | null = null
  let remainingWords: string[] | null = null
  let sentenceWords: string[] = []
  let eventTimer: ReturnType<typeof setTimeout> | undefined
  let volumeTimer: ReturnType<typeof setInterval> | undefined

  function scheduleEvent(emitEvent: () => void, delayMs = EVENT_LATENCY_MS): void {
    clearTimeout(eventTimer)
    eventTimer = setTimeout(emitEvent, delayMs)
  }

  function emitStart(): void {
    const { behavior, wordIntervalMs } = recognizerControls.getState()
    if (behavior === 'silent') remainingWords = []
    else if (behavior !== 'speaks' && behavior !== 'restarts') {
      scheduleEvent(emitEnd)
      return activeRequest?.onEvent({ type: 'error', code: behavior })
    }
    volumeTimer = setInterval(emitVolume, VOLUME_INTERVAL_MS)
    scheduleEvent(emitNextWord, wordIntervalMs)
    activeRequest?.onEvent({ type: 'start' })
  }

  function emitVolume(): void {
    const syllableLevel = 0.3 + 0.45 * Math.abs(Math.sin(Date.now() / 110)) + 0.25 * Math.random()
    activeRequest?.onVolume(remainingWords?.length ? syllableLevel : NOISE_LEVEL * Math.random())
  }

  function emitNextWord(): void {
    const word = remainingWords?.shift()
    if (word === undefined) return
    const { behavior, wordIntervalMs } = recognizerControls.getState()
    const endsSentence = /[.!?]$/.test(word)
    scheduleEvent(endsSentence && behavior === 'restarts' ? emitEnd : emitNextWord, wordIntervalMs)
    sentenceWords.push(word)
    activeRequest?.onEvent({ type: 'partial', text: sentenceWords.join(' ') })
    if (endsSentence) emitFinal()
  }

  function emitFinal(): void {
    const text = sentenceWords.splice(0).join(' ')
    if (text) activeRequest?.onEvent({ type: 'final', text })
  }

  function emitEnd(): void {
    const request = activeRequest
    activeRequest = null
    sentenceWords = []
    clearInterval(volumeTimer)
    request?.onEvent({ type: 'end' })
  }

  return {
    getPermission: async () => recognizerControls.getState().permission,
    async requestPermission() {
      const { permission, dialogAnswer } = recognizerControls.getState()
      if (permission === 'undetermined') recognizerControls.setState({ permission: dialogAnswer })
      return recognizerControls.getState().permission
    },
    startRecognition(request) {
      const phrase =
        recognizerControls.getState().phrase.trim() || DEFAULT_PHRASES[request.language]
      activeRequest = request
      remainingWords ??= phrase.split(/\s+/)
      scheduleEvent(emitStart)
    },
    stopRecognition: () =>
      scheduleEvent(() => {
        emitFinal()
        emitEnd()
      }),
    abortRecognition: () => scheduleEvent(emitEnd),
    releaseAudio() {
      remainingWords = null
    },
  }
}
