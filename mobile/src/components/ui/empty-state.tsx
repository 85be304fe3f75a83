import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Icon } from './icon'
import { Text } from './text'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  body: string
  /** Buttons that say what to do next. */
  children?: ReactNode
}

/** Fills a screen that has no regular content to show. */
export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-4">
      <View className="h-24 w-24 items-center justify-center rounded-full bg-primary-soft">
        <Icon icon={icon} size={38} color="primary" />
      </View>
      <Text role="heading" aria-level={2} variant="transcript" className="mt-6 text-center">
        {title}
      </Text>
      <Text color="muted-foreground" className="mt-2 text-center">
        {body}
      </Text>
      <View className="mt-6 gap-2 self-stretch">{children}</View>
    </ScrollView>
  )
}
