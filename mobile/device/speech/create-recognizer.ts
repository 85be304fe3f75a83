import type { RecognitionErrorCode } from '@sayso/core/listening'
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import type { RecognitionRequest, Recognizer, SpeechPermission } from '@/ports/recognizer'
import { buildRecognitionOptions, type DeviceInfo } from './recognition-options'

type SpeechModule = typeof ExpoSpeechRecognitionModule
type PermissionResponse = Awaited<ReturnType<SpeechModule['getPermissionsAsync']>>

/** Google's network-capable service. A phone's default service may be on-device only. */
const ANDROID_FALLBACK_SERVICE = 'com.google.android.tts'

/** Native codes that are absent from this table map to `failed`. */
const ERROR_CODES: Record<string, RecognitionErrorCode> = {
  'no-speech': 'no-speech',
  'speech-timeout': 'no-speech',
  busy: 'busy',
  network: 'network',
  aborted: 'interrupted',
  interrupted: 'interrupted',
  'not-allowed': 'permission-denied',
  'audio-capture': 'microphone-unavailable',
  'language-not-supported': 'language-unavailable',
  'service-not-allowed': 'service-unavailable',
  'too-many-requests': 'service-unavailable',
  'bad-grammar': 'service-unavailable',
}

export function createRecognizer(speechModule: SpeechModule, device: DeviceInfo): Recognizer {
  // Native events carry no recognition id, so they belong to the latest request until its `end`.
  let activeRequest: RecognitionRequest | null = null
  let androidService: string | undefined

  function emitEnd(): void {
    const request = activeRequest
    activeRequest = null
    request?.onEvent({ type: 'end' })
  }

  function canUseFallbackService(): boolean {
    return (
      androidService === undefined &&
      speechModule.getSpeechRecognitionServices().includes(ANDROID_FALLBACK_SERVICE)
    )
  }

  function emitError(code: RecognitionErrorCode): void {
    if (code === 'language-unavailable' && canUseFallbackService()) {
      androidService = ANDROID_FALLBACK_SERVICE
      // `failed` is retried by the caller, and the retry uses the fallback service.
      return activeRequest?.onEvent({ type: 'error', code: 'failed' })
    }
    activeRequest?.onEvent({ type: 'error', code })
  }

  async function convertPermission(response: PermissionResponse): Promise<SpeechPermission> {
    if (response.granted) return 'granted'
    if (response.restricted) return 'restricted'
    if (response.status === 'undetermined') return 'undetermined'
    const microphone = await speechModule.getMicrophonePermissionsAsync()
    return microphone.status === 'denied' ? 'microphone-denied' : 'speech-denied'
  }

  speechModule.addListener('start', () => {
    // On iOS an abort can overtake a slow start. The microphone must not stay open unobserved.
    if (activeRequest === null) speechModule.abort()
    else activeRequest.onEvent({ type: 'start' })
  })
  speechModule.addListener('end', emitEnd)
  speechModule.addListener('error', ({ error }) => emitError(ERROR_CODES[error] ?? 'failed'))
  speechModule.addListener('result', ({ isFinal, results }) => {
    activeRequest?.onEvent({
      type: isFinal ? 'final' : 'partial',
      text: results[0]?.transcript ?? '',
    })
  })
  // `value` is nominally from -2 to 10, below 0 is inaudible, and Android does not clamp it.
  speechModule.addListener('volumechange', ({ value }) => {
    activeRequest?.onVolume(Math.min(Math.max(value / 10, 0), 1))
  })

  return {
    getPermission: () => speechModule.getPermissionsAsync().then(convertPermission),
    requestPermission: () => speechModule.requestPermissionsAsync().then(convertPermission),
    startRecognition(request) {
      activeRequest = request
      try {
        speechModule.start({
          ...buildRecognitionOptions(request.language, device),
          androidRecognitionServicePackage: androidService,
        })
      } catch {
        emitError('service-unavailable')
        emitEnd()
      }
    },
    stopRecognition: () => speechModule.stop(),
    abortRecognition: () => speechModule.abort(),
    releaseAudio() {
      if (device.os !== 'ios') return
      try {
        speechModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true })
      } catch {
        // iOS refuses while a phone call owns the session. The microphone is closed either way.
      }
    },
  }
}
