import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { mergeClassNames } from '@/lib/merge-class-names'
import { Text } from './text'

const THUMB_TRAVEL = 20
const THUMB_TIMING = { duration: 150 }

interface SwitchRowProps {
  label: string
  description: string
  value: boolean
  onChange(value: boolean): void
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }))
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-muted">
      <View className="flex-1">
        <Text variant="bodyMedium">{label}</Text>
        <Text variant="caption" color="muted-foreground">
          {description}
        </Text>
      </View>
      <View
        className={mergeClassNames(
          'w-[50px] items-start rounded-full p-[3px]',
          value ? 'bg-primary' : 'bg-input'
        )}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-card" />
        </Animated.View>
      </View>
    </Pressable>
  )
}
