import { LinearGradient } from 'expo-linear-gradient'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { ICON_STROKE_WIDTH } from '@/components/ui/icon'
import { ORB_GLYPH_COLOR, ORB_GRADIENTS, type OrbFill } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/use-theme'
import { CORE_SIZE } from './orb-geometry'
import { OrbLayer } from './orb-layer'
import { useAppearanceWeight } from './use-appearance'

const PRESS_DEPTH = 0.08
// In a blend, the background must not show through the discs, and two glyphs must not overlap.
const DISC_BLEND = { opacityExponent: 0.4 }
const GLYPH_BLEND = { opacityExponent: 2.5, hiddenScale: 0.5 }
const GLYPH_PROPS = { size: 46, color: ORB_GLYPH_COLOR, strokeWidth: ICON_STROKE_WIDTH }

export function OrbCore(): ReactNode {
  const heldWeight = useAppearanceWeight('held')
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - PRESS_DEPTH * heldWeight.get() }],
  }))
  return (
    <Animated.View style={[styles.disc, pressStyle]}>
      <OrbLayer appearances={['idle', 'tapped', 'held', 'processing']} {...DISC_BLEND}>
        <CoreDisc fill="ready" />
      </OrbLayer>
      <OrbLayer appearances={['disabled']} {...DISC_BLEND}>
        <CoreDisc fill="disabled" />
      </OrbLayer>
      <OrbLayer appearances={['error']} {...DISC_BLEND}>
        <CoreDisc fill="error" />
      </OrbLayer>

      <OrbLayer appearances={['idle', 'disabled', 'held']} {...GLYPH_BLEND}>
        <Mic {...GLYPH_PROPS} />
      </OrbLayer>
      <OrbLayer appearances={['tapped']} {...GLYPH_BLEND}>
        <View style={styles.stopSquare} />
      </OrbLayer>
      <OrbLayer appearances={['processing']} {...GLYPH_BLEND}>
        <View className="flex-row gap-1">
          <View style={styles.dot} />
          <View style={styles.dot} />
          <View style={styles.dot} />
        </View>
      </OrbLayer>
      <OrbLayer appearances={['error']} {...GLYPH_BLEND}>
        <MicOff {...GLYPH_PROPS} />
      </OrbLayer>
    </Animated.View>
  )
}

function CoreDisc({ fill }: { fill: OrbFill }): ReactNode {
  const gradient = ORB_GRADIENTS[useTheme().scheme][fill]
  return (
    <View style={[styles.disc, { boxShadow: `0 14px 24px -10px ${gradient[1]}B3` }]}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0.25, y: 0 }}
        end={{ x: 0.75, y: 1 }}
        style={styles.disc}
      />
      <View style={[styles.disc, styles.highlight]} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { width: CORE_SIZE, height: CORE_SIZE, borderRadius: CORE_SIZE / 2 },
  highlight: { position: 'absolute', boxShadow: `inset 0 1px 1px ${ORB_GLYPH_COLOR}59` },
  stopSquare: { width: 34, height: 34, borderRadius: 8, backgroundColor: ORB_GLYPH_COLOR },
  dot: { width: 9, height: 9, borderRadius: 4.5, backgroundColor: ORB_GLYPH_COLOR },
})
