import type { ListeningEffect } from '@sayso/core/listening'
import type { DraftRecorder } from './draft-recorder'
import type { ListeningDependencies } from './listening-dependencies'
import type { SendEvent } from './machine-runner'
import { waitUntilActive } from './wait-until-active'

/** Performs the listening machine's effects and reports their results as events. */
export function createEffectHandler(
  dependencies: ListeningDependencies,
  draftRecorder: DraftRecorder
): (effect: ListeningEffect, sendEvent: SendEvent) => void {
  const { stores, recognizer, permissionFlow, commandFlow } = dependencies
  let parseController: AbortController | undefined

  async function requestPermission(sendEvent: SendEvent): Promise<void> {
    const permission = await permissionFlow.requestSpeechPermission()
    const isGranted = permission === 'granted' && (await waitUntilActive(dependencies.appLifecycle))
    sendEvent({ type: 'permission-result', isGranted })
  }

  function startRecognition(recognitionId: number, sendEvent: SendEvent): void {
    dependencies.adFlow.cancelInterstitial()
    stores.volume.setState(0)
    recognizer.startRecognition({
      language: stores.settings.getState().language,
      onEvent: (event) => sendEvent({ type: 'recognition', recognitionId, event }),
      onVolume: (level) => stores.volume.setState(level),
    })
  }

  async function parseDraft(parseId: number, sendEvent: SendEvent): Promise<void> {
    parseController = new AbortController()
    const allowsAutoRun = !stores.listening.getState().isRestored
    const outcome = await commandFlow.submitDraft(parseController.signal, { allowsAutoRun })
    sendEvent({ type: 'parse-result', parseId, isCommand: outcome !== 'not-a-command' })
  }

  function checkAutoFinish(text: string, sendEvent: SendEvent): void {
    const { autoRun, language } = stores.settings.getState()
    if (autoRun && commandFlow.isSureCall(text, language)) sendEvent({ type: 'auto-finish' })
  }

  return function runEffect(effect, sendEvent): void {
    switch (effect.type) {
      case 'request-permission':
        return void requestPermission(sendEvent)
      case 'refresh-permission':
        return void permissionFlow.refreshPermissions()
      case 'start-recognition':
        return startRecognition(effect.recognitionId, sendEvent)
      case 'stop-recognition':
        return recognizer.stopRecognition()
      case 'abort-recognition':
        return recognizer.abortRecognition()
      case 'release-audio':
        return recognizer.releaseAudio()
      case 'begin-draft':
        return draftRecorder.selectDraft(dependencies.createUuid())
      case 'save-draft':
        return draftRecorder.saveTranscript(effect.transcript)
      case 'flush-draft':
        return draftRecorder.flushPendingSave()
      case 'check-auto-finish':
        return checkAutoFinish(effect.text, sendEvent)
      case 'start-parse':
        return void parseDraft(effect.parseId, sendEvent)
      case 'abort-parse':
        return parseController?.abort()
      case 'report-transcript-limit':
        return stores.notice.getState().showNotice('transcriptLimitReached')
      case 'play-haptic':
        return dependencies.playHaptic(effect.kind)
    }
  }
}
