import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { Avatar } from './avatar'

export interface PersonSummaryProps {
  name: string
  /** False when `name` is a number or an address, which has no initials. */
  isContact: boolean
  captions: string[]
}

/** A row with an avatar, a name and captions. `children` is shown at its end. */
export function PersonSummary({
  name,
  isContact,
  captions,
  children,
}: PersonSummaryProps & { children: ReactNode }): ReactNode {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2.5">
      <Avatar name={isContact ? name : null} />
      <View className="flex-1">
        <Text variant="bodyMedium">{name}</Text>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="muted-foreground">
            {caption}
          </Text>
        ))}
      </View>
      {children}
    </View>
  )
}
