import { useWindowDimensions } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const ACTIVATION_DISTANCE = 10
const DELETE_DISTANCE = 96
const SETTLE_DURATION_MS = 160

interface SwipeToDelete {
  gesture: PanGesture
  /** The row's horizontal offset. It is never positive. */
  offset: SharedValue<number>
  /** True from the release of a swipe until its animation has ended. */
  isSettling: SharedValue<boolean>
}

/** A swipe to the left deletes on release. A shorter swipe, or one that the system cancels, does not. */
export function useSwipeToDelete(onDelete: () => void): SwipeToDelete {
  const windowWidth = useWindowDimensions().width
  const offset = useSharedValue(0)
  const isSettling = useSharedValue(false)

  function finishSwipe(shouldDelete: boolean): void {
    setTimeout(() => {
      isSettling.set(false)
      if (!shouldDelete) return
      onDelete()
      // The list reuses this row for other entries.
      offset.set(0)
    }, SETTLE_DURATION_MS)
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isReleased) => {
      const shouldDelete = isReleased && translationX <= -DELETE_DISTANCE
      isSettling.set(true)
      offset.set(withTiming(shouldDelete ? -windowWidth : 0, { duration: SETTLE_DURATION_MS }))
      scheduleOnRN(finishSwipe, shouldDelete)
    })

  return { gesture, offset, isSettling }
}
