import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { mergeClassNames } from '@/lib/merge-class-names'
import { useAnnouncement } from '@/lib/use-announcement'
import { Button } from './button'
import { Icon } from './icon'
import { Text } from './text'

interface CalloutProps {
  message: string
  variant?: 'info' | 'error'
  action?: { label: string; onPress(): void }
}

/** A persistent inline message. The screen reader announces an error when it appears. */
export function Callout({ message, variant = 'info', action }: CalloutProps): ReactNode {
  const isError = variant === 'error'
  const color = isError ? 'destructive' : 'foreground'
  useAnnouncement(isError ? message : null)
  return (
    <View
      className={mergeClassNames(
        'flex-row gap-2.5 rounded-lg p-3',
        isError ? 'bg-destructive-soft' : 'bg-muted'
      )}>
      <Icon icon={isError ? CircleAlert : Info} color={color} />
      <View className="flex-1 items-start">
        <Text variant={isError ? 'captionMedium' : 'caption'} color={color} className="w-full">
          {message}
        </Text>
        {action && <Button variant="link" size="small" className="-mb-3" {...action} />}
      </View>
    </View>
  )
}
