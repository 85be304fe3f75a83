import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CHANNEL_ICONS } from '@/components/channel/channel-icons'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { HistoryEntry } from '@/stores/history-store'
import { formatActionAndChannel, formatSpokenText } from './history-formats'

export function EntrySummary({ entry, time }: { entry: HistoryEntry; time: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-1 flex-row items-center gap-3 p-3">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-primary-soft">
        <Icon icon={CHANNEL_ICONS[entry.isAudioOnly ? 'phone' : entry.channel]} color="primary" />
      </View>
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="bodyMedium" numberOfLines={1} className="shrink">
              {entry.contactName}
            </Text>
            <Text variant="caption" color="muted-foreground" className="shrink">
              {formatActionAndChannel(t, entry)}
            </Text>
          </View>
          <Text variant="caption" color="muted-foreground" className="pt-0.5">
            {time}
          </Text>
        </View>
        <Text variant="caption" numberOfLines={2}>
          {formatSpokenText(t, entry)}
        </Text>
      </View>
    </View>
  )
}
