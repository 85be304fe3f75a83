import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './text'

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="label" color="muted-foreground">
        {title}
      </Text>
      {children}
    </View>
  )
}
