import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

interface PanelSectionProps {
  title: string
  isInitiallyExpanded?: boolean
  children: ReactNode
}

export function PanelSection({
  title,
  isInitiallyExpanded = false,
  children,
}: PanelSectionProps): ReactNode {
  const [isExpanded, setExpanded] = useState(isInitiallyExpanded)
  return (
    <View className="border-t border-border">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center justify-between px-4 active:bg-muted">
        <Text variant="bodyMedium">{title}</Text>
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={16} color="muted-foreground" />
      </Pressable>
      {isExpanded && <View className="gap-3 px-4 pb-4">{children}</View>}
    </View>
  )
}
