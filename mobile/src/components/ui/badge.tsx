import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './text'

export function Badge({ label, leading }: { label: string; leading?: ReactNode }): ReactNode {
  return (
    <View className="min-h-[30px] flex-row items-center gap-2 rounded-full bg-muted px-3">
      {leading}
      <Text variant="captionMedium">{label}</Text>
    </View>
  )
}
