import { useMemo } from 'react'
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler'
import type { ListeningFlow } from '@/flow/listening/listening-flow'
import { useRuntime } from '@/lib/use-runtime'

/** Larger than any screen, so that a finger can drift off the orb during a hold. */
const MAX_DRIFT_DISTANCE = 10_000

/** A physical press is followed by a click event within this time. */
const CLICK_SUPPRESSION_MS = 250

interface OrbInput {
  gesture: LongPressGesture
  /** Acts as a tap. For assistive technology, which activates a button without pressing it. */
  activateOrb(): void
}

export function useOrbInput(): OrbInput {
  const { listeningFlow } = useRuntime()
  return useMemo(() => createOrbInput(listeningFlow), [listeningFlow])
}

function createOrbInput(listeningFlow: ListeningFlow): OrbInput {
  let suppressClicksUntil = 0

  // Unlike Tap and Pan, LongPress reports press-down at once and tells a release from a cancellation.
  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(0)
    .maxDistance(MAX_DRIFT_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onStart(() => {
      suppressClicksUntil = Infinity
      listeningFlow.pressOrb()
    })
    .onEnd((_event, wasReleased) => {
      if (wasReleased) listeningFlow.releaseOrb()
      else listeningFlow.cancelOrbPress()
      suppressClicksUntil = performance.now() + CLICK_SUPPRESSION_MS
    })

  function activateOrb(): void {
    if (performance.now() < suppressClicksUntil) return
    listeningFlow.pressOrb()
    listeningFlow.releaseOrb()
  }

  return { gesture, activateOrb }
}
