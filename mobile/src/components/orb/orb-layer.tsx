import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg from 'react-native-svg'
import type { OrbAppearance } from './orb-appearance'
import { FIELD_SIZE } from './orb-geometry'
import { useAppearanceWeight } from './use-appearance'

interface OrbLayerProps {
  appearances: OrbAppearance[]
  /** The scale that the layer grows from as it fades in. */
  hiddenScale?: number
  /** Below 1, the layer stays solid for longer in a blend. Above 1, it clears sooner. */
  opacityExponent?: number
  children: ReactNode
}

/** Centres `children` and shows them while the orb has one of `appearances`. */
export function OrbLayer({
  appearances,
  hiddenScale = 1,
  opacityExponent = 1,
  children,
}: OrbLayerProps): ReactNode {
  const weight = useAppearanceWeight(...appearances)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: weight.get() ** opacityExponent,
    transform: [{ scale: hiddenScale + (1 - hiddenScale) * weight.get() }],
  }))
  return <Animated.View style={[styles.layer, animatedStyle]}>{children}</Animated.View>
}

export function OrbCanvas({ children }: { children: ReactNode }): ReactNode {
  const origin = -FIELD_SIZE / 2
  return (
    <Svg
      width={FIELD_SIZE}
      height={FIELD_SIZE}
      viewBox={`${origin} ${origin} ${FIELD_SIZE} ${FIELD_SIZE}`}
      fill="none">
      {children}
    </Svg>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
})
