import { useEffect, type ReactNode } from 'react'
import Animated, {
  useAnimatedProps,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated'
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg'
import { useTheme } from '@/lib/theme/use-theme'
import { useRuntime } from '@/lib/use-runtime'
import { buildRayPath, RAY_END_RADIUS, RAY_START_RADIUS, smoothLevel } from './orb-geometry'
import { OrbCanvas, OrbLayer } from './orb-layer'
import { useAppearanceMotion } from './use-appearance'

const AnimatedPath = Animated.createAnimatedComponent(Path)

/** The first frame of listening, and the only one under Reduce Motion. */
const STATIC_LEVEL = 0.2
const STATIC_RAY_PATH = buildRayPath(STATIC_LEVEL, 0)

export function OrbRays(): ReactNode {
  const { primary } = useTheme().colors
  const { volume } = useRuntime().stores
  const targetLevel = useSharedValue(0)
  const level = useSharedValue(0)
  const path = useSharedValue(STATIC_RAY_PATH)
  useEffect(() => volume.subscribe((value) => targetLevel.set(value)), [volume, targetLevel])

  const frameCallback = useFrameCallback(({ timeSinceFirstFrame, timeSincePreviousFrame }) => {
    const isFirstFrame = timeSincePreviousFrame === null
    level.set(
      isFirstFrame
        ? STATIC_LEVEL
        : smoothLevel(level.get(), targetLevel.get(), timeSincePreviousFrame)
    )
    path.set(buildRayPath(level.get(), timeSinceFirstFrame))
  }, false)
  useAppearanceMotion(['tapped', 'held'], frameCallback.setActive)
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }))

  return (
    <OrbLayer appearances={['tapped', 'held']} hiddenScale={0.82}>
      <OrbCanvas>
        <Defs>
          <RadialGradient
            id="orb-rays"
            cx={0}
            cy={0}
            r={RAY_END_RADIUS}
            gradientUnits="userSpaceOnUse">
            <Stop
              offset={RAY_START_RADIUS / RAY_END_RADIUS}
              stopColor={primary}
              stopOpacity={0.5}
            />
            <Stop offset={0.86} stopColor={primary} />
          </RadialGradient>
        </Defs>
        <AnimatedPath
          animatedProps={animatedProps}
          stroke="url(#orb-rays)"
          strokeWidth={3}
          strokeLinecap="round"
        />
      </OrbCanvas>
    </OrbLayer>
  )
}
