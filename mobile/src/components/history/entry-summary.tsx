import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Text } from '@/components/ui/text'
import type { HistoryEntry } from '@/stores/history-store'
import { formatActionAndChannel, formatSpokenText } from './history-formats'

/** Above this font scale the time has its own line, so that the name keeps enough width. */
const MAX_INLINE_TIME_FONT_SCALE = 1.3

export function EntrySummary({ entry, time }: { entry: HistoryEntry; time: string }): ReactNode {
  const { t } = useTranslation()
  const isTimeInline = useWindowDimensions().fontScale <= MAX_INLINE_TIME_FONT_SCALE
  return (
    <View className="flex-1 py-3 pr-3">
      <View className={isTimeInline ? 'flex-row items-start gap-2' : 'flex-col'}>
        <View className="shrink grow flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="bodyMedium" numberOfLines={1} className="shrink">
            {entry.contactName}
          </Text>
          <Text variant="caption" color="muted-foreground" className="shrink">
            {formatActionAndChannel(t, entry)}
          </Text>
        </View>
        <Text variant="caption" color="muted-foreground" className="shrink-0 pt-0.5">
          {time}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={2}>
        {formatSpokenText(t, entry)}
      </Text>
    </View>
  )
}
