import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { COUNTDOWN_SECONDS } from '@/flow/command/countdown'
import { useTheme } from '@/lib/theme/use-theme'

const STROKE_WIDTH = 3

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

interface CountdownRingProps {
  size: number
  remainingSeconds: number
}

/** Animates one second at a time, so that with Reduce Motion the ring shortens in steps. */
export function CountdownRing({ size, remainingSeconds }: CountdownRingProps): ReactNode {
  const { colors } = useTheme()
  const radius = (size - STROKE_WIDTH) / 2
  const circumference = 2 * Math.PI * radius
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' }

  const elapsedFraction = useSharedValue(0)
  useEffect(() => {
    const fractionAtNextTick = 1 - (remainingSeconds - 1) / COUNTDOWN_SECONDS
    elapsedFraction.set(withTiming(fractionAtNextTick, { duration: 1_000, easing: Easing.linear }))
  }, [elapsedFraction, remainingSeconds])
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * elapsedFraction.get(),
  }))

  return (
    <View aria-hidden className="absolute inset-0 -rotate-90">
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors['primary-soft']} />
        <AnimatedCircle
          {...circle}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  )
}
