import type { ReactNode } from 'react'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { Circle } from 'react-native-svg'
import { useTheme } from '@/lib/theme/use-theme'
import { INNER_RING_RADIUS, OUTER_RING_RADIUS } from './orb-geometry'
import { OrbCanvas, OrbLayer } from './orb-layer'
import { useAppearanceMotion } from './use-appearance'

const CIRCUMFERENCE = 2 * Math.PI * INNER_RING_RADIUS
const ARC_FRACTION = 0.28
const ARC_PERIOD_MS = 1_100
const ERROR_DOT_COUNT = 48
const RING_HIDDEN_SCALE = 0.88

export function IdleRings(): ReactNode {
  const { colors } = useTheme()
  return (
    <>
      <OrbLayer appearances={['idle']} hiddenScale={RING_HIDDEN_SCALE}>
        <HairlineRings color={colors.primary} />
      </OrbLayer>
      <OrbLayer appearances={['disabled']}>
        <HairlineRings color={colors.input} />
      </OrbLayer>
    </>
  )
}

export function ProcessingArc(): ReactNode {
  const { primary } = useTheme().colors
  const turns = useSharedValue(0)
  useAppearanceMotion(['processing'], (isRunning) => {
    if (!isRunning) return cancelAnimation(turns)
    turns.set(0)
    turns.set(withRepeat(withTiming(1, { duration: ARC_PERIOD_MS, easing: Easing.linear }), -1))
  })
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turns.get() * 360 - 90}deg` }],
  }))
  return (
    <OrbLayer appearances={['processing']} hiddenScale={1.12}>
      <Animated.View style={rotationStyle}>
        <OrbCanvas>
          <Circle r={INNER_RING_RADIUS} stroke={primary} strokeOpacity={0.16} strokeWidth={3} />
          <Circle
            r={INNER_RING_RADIUS}
            stroke={primary}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * ARC_FRACTION, CIRCUMFERENCE]}
          />
        </OrbCanvas>
      </Animated.View>
    </OrbLayer>
  )
}

export function ErrorRing(): ReactNode {
  const { destructive } = useTheme().colors
  // A dash of almost no length with a round cap is drawn as a dot.
  const dashArray = [0.01, CIRCUMFERENCE / ERROR_DOT_COUNT - 0.01]
  return (
    <OrbLayer appearances={['error']} hiddenScale={RING_HIDDEN_SCALE}>
      <OrbCanvas>
        <Circle
          r={INNER_RING_RADIUS}
          stroke={destructive}
          strokeOpacity={0.75}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={dashArray}
        />
      </OrbCanvas>
    </OrbLayer>
  )
}

function HairlineRings({ color }: { color: string }): ReactNode {
  return (
    <OrbCanvas>
      <Circle r={INNER_RING_RADIUS} stroke={color} strokeOpacity={0.34} />
      <Circle r={OUTER_RING_RADIUS} stroke={color} strokeOpacity={0.16} />
    </OrbCanvas>
  )
}
