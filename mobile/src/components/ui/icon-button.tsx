import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { addTouchLock } from '@/lib/touch-lock'
import { Icon } from './icon'

const getIconButtonClassName = cva(
  'h-12 w-12 items-center justify-center rounded-full active:opacity-70',
  {
    variants: { variant: { filled: 'bg-muted', ghost: '' } },
  }
)

interface IconButtonProps {
  icon: LucideIcon
  /** The accessible name. Required, because the button has no visible text. */
  label: string
  variant?: 'filled' | 'ghost'
  onPress(): void
}

export function IconButton({
  icon,
  label,
  variant = 'filled',
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={addTouchLock(onPress)}
      className={getIconButtonClassName({ variant })}>
      <Icon icon={icon} color={variant === 'filled' ? 'foreground' : 'muted-foreground'} />
    </Pressable>
  )
}
