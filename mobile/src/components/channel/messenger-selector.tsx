import { MESSENGERS, type Messenger } from '@sayso/core/command'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { MAX_FONT_SCALE, Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/merge-class-names'
import { CHANNEL_ICONS } from './channel-icons'

/** Fits the longest app name at the default text size. */
const CELL_WIDTH = 104

interface MessengerSelectorProps {
  /** The accessible name of the group. */
  label: string
  value: Messenger
  onChange(messenger: Messenger): void
}

export function MessengerSelector({ label, value, onChange }: MessengerSelectorProps): ReactNode {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {MESSENGERS.map((messenger) => {
        const isSelected = messenger === value
        const color = isSelected ? 'primary' : 'foreground'
        return (
          <Pressable
            key={messenger}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(messenger)}
            style={{ flexBasis: CELL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
            className={mergeClassNames(
              'min-h-12 min-w-[30%] grow flex-row items-center justify-center gap-1.5 rounded-lg border px-1 active:opacity-70',
              isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-card'
            )}>
            <Icon icon={CHANNEL_ICONS[messenger]} size={16} color={color} />
            <Text variant="captionMedium" color={color}>
              {t(`channels.${messenger}`)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
