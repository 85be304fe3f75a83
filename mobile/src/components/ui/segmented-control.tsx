import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { mergeClassNames } from '@/lib/merge-class-names'
import { Text } from './text'

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-lg bg-muted">
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 grow p-[3px] active:opacity-70"
            style={{ minWidth: `${Math.floor(100 / options.length)}%` }}>
            <View
              className={mergeClassNames(
                'grow items-center justify-center rounded-md border px-2 py-1',
                isSelected ? 'border-input bg-card' : 'border-muted bg-muted'
              )}>
              <Text variant="captionMedium" color={isSelected ? 'foreground' : 'muted-foreground'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
