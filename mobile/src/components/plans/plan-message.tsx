import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/merge-class-names'
import { useAnnouncement } from '@/lib/use-announcement'

interface PlanMessageProps {
  text: string
  isError?: boolean
  /** A button that resolves the problem. */
  children?: ReactNode
}

export function PlanMessage({ text, isError = false, children }: PlanMessageProps): ReactNode {
  useAnnouncement(text)
  const color = isError ? 'destructive' : 'foreground'
  return (
    <View
      className={mergeClassNames(
        'gap-2 rounded-lg p-3',
        isError ? 'bg-destructive-soft' : 'bg-muted'
      )}>
      <View className="flex-row gap-2">
        <Icon icon={isError ? CircleAlert : Info} color={color} />
        <Text variant="caption" color={color} className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  )
}
