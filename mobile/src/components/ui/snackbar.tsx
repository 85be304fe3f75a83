import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { addTouchLock } from '@/lib/touch-lock'
import { Text } from './text'

interface SnackbarProps {
  message: string
  action?: { label: string; onPress(): void }
}

export function Snackbar({ message, action }: SnackbarProps): ReactNode {
  return (
    <View className="min-h-[54px] flex-row items-center rounded-lg bg-foreground">
      <Text color="background" className="flex-1 px-4 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={addTouchLock(action.onPress)}
          className="justify-center self-stretch px-4 active:opacity-70">
          <Text variant="bodySemibold" color="background">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}
