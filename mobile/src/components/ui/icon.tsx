import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { ColorToken } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/use-theme'

export const ICON_STROKE_WIDTH = 1.75

interface IconProps {
  icon: LucideIcon
  size?: number
  color?: ColorToken
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'foreground' }: IconProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  )
}
