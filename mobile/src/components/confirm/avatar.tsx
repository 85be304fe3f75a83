import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

const GLYPH_TO_AVATAR_RATIO = 0.42

interface AvatarProps {
  /** Null, or a name without letters, shows a generic icon. */
  name: string | null
  size?: number
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactNode {
  const initials = getInitials(name ?? '')
  const glyphSize = Math.round(size * GLYPH_TO_AVATAR_RATIO)
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary-soft"
      style={{ width: size, height: size }}>
      {initials ? (
        <Text
          variant="heading"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: glyphSize, lineHeight: size }}>
          {initials}
        </Text>
      ) : (
        <Icon icon={User} size={glyphSize} color="primary" />
      )}
    </View>
  )
}

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? [])
  return firstLetters.slice(0, 2).join('').toUpperCase()
}
