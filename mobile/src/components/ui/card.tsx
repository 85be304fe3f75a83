import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { mergeClassNames } from '@/lib/merge-class-names'

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden rounded-lg border border-border bg-card',
        className
      )}
      {...props}
    />
  )
}

export function CardDivider(): ReactNode {
  return <View className="h-px bg-border" />
}
