import { cva, type VariantProps } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native'
import { mergeClassNames } from '@/lib/merge-class-names'
import { useTheme } from '@/lib/theme/use-theme'
import { addTouchLock } from '@/lib/touch-lock'
import { Icon } from './icon'
import { Text, type TextColor } from './text'

const getButtonClassName = cva(
  'min-w-12 flex-row items-center justify-center gap-2 rounded-lg py-1.5 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary px-3.5',
        outline: 'border border-border px-3.5',
        ghost: 'px-3.5',
        link: '',
      },
      size: { large: 'min-h-[54px]', medium: 'min-h-12', small: 'min-h-12' },
      disabled: { true: '' },
    },
    compoundVariants: [{ variant: 'primary', disabled: true, className: 'bg-muted' }],
  }
)

type ButtonStyle = VariantProps<typeof getButtonClassName>

const CONTENT_COLORS: Record<NonNullable<ButtonStyle['variant']>, TextColor> = {
  primary: 'primary-foreground',
  outline: 'foreground',
  ghost: 'muted-foreground',
  link: 'primary',
}

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string
  variant?: NonNullable<ButtonStyle['variant']>
  size?: NonNullable<ButtonStyle['size']>
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  disabled,
  className,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme()
  const color = disabled ? 'muted-foreground' : CONTENT_COLORS[variant]
  const iconSize = size === 'large' ? 20 : 16
  const bodyVariant = variant === 'primary' ? 'bodySemibold' : 'bodyMedium'
  return (
    <Pressable
      role="button"
      // Without a label, Android keeps "busy" as the description after loading has ended.
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClassNames(getButtonClassName({ variant, size, disabled }), className)}
      onPress={addTouchLock(onPress)}
      {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={iconSize} color={color} />}
      <Text
        variant={size === 'small' ? 'captionMedium' : bodyVariant}
        color={color}
        className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={color} />}
    </Pressable>
  )
}
