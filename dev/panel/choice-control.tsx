import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useStore, type StoreApi } from 'zustand'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/merge-class-names'

interface ChoiceControlProps<State, Field extends keyof State> {
  label: string
  store: StoreApi<State>
  field: Field
  options: readonly State[Field][]
}

/** A radio group bound to one field of a control store. */
export function ChoiceControl<State, Field extends keyof State>({
  label,
  store,
  field,
  options,
}: ChoiceControlProps<State, Field>): ReactNode {
  const value = useStore(store, (state) => state[field])
  return (
    <View className="gap-1.5">
      <Text variant="label" color="muted-foreground">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <Pressable
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            onPress={() => store.setState((state) => ({ ...state, [field]: option }))}
            className={mergeClassNames(
              'rounded-md border px-2.5 py-1.5 active:opacity-70',
              option === value ? 'border-primary bg-primary-soft' : 'border-border'
            )}>
            <Text variant="caption" color={option === value ? 'primary' : 'foreground'}>
              {String(option)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  )
}
