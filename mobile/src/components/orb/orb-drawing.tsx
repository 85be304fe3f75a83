import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated'
import { OrbCore } from './orb-core'
import { FIELD_SIZE } from './orb-geometry'
import { OrbRays } from './orb-rays'
import { ErrorRing, IdleRings, ProcessingArc } from './orb-rings'
import { useAppearanceMotion } from './use-appearance'

const PULSE_TIMING = { duration: 2_000, easing: Easing.inOut(Easing.sin) }
const PULSE_SCALE = 1.03
const SHAKE_OFFSETS = [-9, 8, -5, 3, 0]
const SHAKE_STEP_TIMING = { duration: 60 }

export const OrbDrawing = memo(function OrbDrawing({ size }: { size: number }): ReactNode {
  const pulseScale = useSharedValue(1)
  useAppearanceMotion(['idle'], (isRunning) => {
    const reset = withTiming(1, { duration: 200 })
    pulseScale.set(
      isRunning
        ? withSequence(reset, withRepeat(withTiming(PULSE_SCALE, PULSE_TIMING), -1, true))
        : reset
    )
  })

  const shakeOffset = useSharedValue(0)
  useAppearanceMotion(['error'], (isRunning) => {
    if (!isRunning) return
    shakeOffset.set(
      withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, SHAKE_STEP_TIMING)))
    )
  })

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: shakeOffset.get() },
      { scale: (size / FIELD_SIZE) * pulseScale.get() },
    ],
  }))
  return (
    <Animated.View aria-hidden style={[styles.field, animatedStyle]}>
      <IdleRings />
      <OrbRays />
      <ProcessingArc />
      <ErrorRing />
      <OrbCore />
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    width: FIELD_SIZE,
    height: FIELD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // A release is lost if its target is a part of the drawing that changed during the press.
    pointerEvents: 'none',
  },
})
