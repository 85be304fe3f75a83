import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native'
import { useTheme } from '@/lib/theme/use-theme'
import { Icon } from './icon'
import { Text, type TextColor } from './text'

interface ActionRowProps extends Omit<PressableProps, 'children'> {
  label: string
  icon?: LucideIcon
  color?: TextColor
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
}

/** A button that fills one row of a card. */
export function ActionRow({
  label,
  icon,
  color = 'foreground',
  isLoading = false,
  disabled,
  ...props
}: ActionRowProps): ReactNode {
  const { colors } = useTheme()
  const contentColor = disabled ? 'muted-foreground' : color
  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className="min-h-[54px] flex-row items-center gap-3 px-4 py-2 active:bg-muted">
      {icon && <Icon icon={icon} color={contentColor} />}
      <Text color={contentColor} className="flex-1">
        {label}
      </Text>
      {isLoading && <ActivityIndicator aria-hidden color={colors['muted-foreground']} />}
    </Pressable>
  )
}
