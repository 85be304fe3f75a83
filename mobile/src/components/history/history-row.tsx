import type { LucideIcon } from 'lucide-react-native'
import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { CHANNEL_ICONS } from '@/components/channel/channel-icons'
import { Icon } from '@/components/ui/icon'
import { mergeClassNames } from '@/lib/merge-class-names'
import { addTouchLock } from '@/lib/touch-lock'
import { useRuntime } from '@/lib/use-runtime'
import type { HistoryEntry } from '@/stores/history-store'
import { EntrySummary } from './entry-summary'
import { useSwipeToDelete } from './use-swipe-to-delete'

const DELETE_BACKGROUND = (
  <View className="absolute inset-0 items-end justify-center bg-destructive pr-8">
    <Icon icon={Trash} size={22} color="card" />
  </View>
)

interface HistoryRowProps {
  entry: HistoryEntry
  time: string
  isFirstOfDay: boolean
  isLastOfDay: boolean
  /** Replaces the tap that repeats the command with a delete button. */
  isEditing: boolean
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  time,
  isFirstOfDay,
  isLastOfDay,
  isEditing,
}: HistoryRowProps): ReactNode {
  const { t } = useTranslation()
  const { commandFlow, historyFlow, playHaptic } = useRuntime()

  function deleteEntry(): void {
    playHaptic('light')
    historyFlow.deleteEntry(entry.id)
  }

  const { gesture, offset, isSettling } = useSwipeToDelete(deleteEntry)
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  function repeatCommand(): void {
    // Releasing a swipe can also be reported as a press.
    if (!isSettling.get()) commandFlow.repeatCommand(entry.id)
  }

  return (
    <View
      testID="history-row"
      className={mergeClassNames(
        'mx-4 overflow-hidden border-x border-b border-border',
        isFirstOfDay && 'rounded-t-lg border-t',
        isLastOfDay && 'rounded-b-lg'
      )}>
      {DELETE_BACKGROUND}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={swipeStyle}>
          {isEditing ? (
            <View className="flex-row bg-card">
              <Pressable
                role="button"
                aria-label={t('history.deleteEntry', { name: entry.contactName, time })}
                onPress={addTouchLock(deleteEntry)}
                className="justify-center active:opacity-70">
                <RoundIcon icon={Trash} color="destructive" />
              </Pressable>
              <EntrySummary entry={entry} time={time} />
            </View>
          ) : (
            <Pressable
              role="button"
              accessibilityHint={t('history.repeatHint')}
              accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
              onAccessibilityAction={({ nativeEvent }) => {
                if (nativeEvent.actionName === 'delete') deleteEntry()
              }}
              onPress={repeatCommand}
              className="flex-row items-center bg-card active:bg-muted">
              <RoundIcon
                icon={CHANNEL_ICONS[entry.isAudioOnly ? 'phone' : entry.channel]}
                color="primary"
              />
              <EntrySummary entry={entry} time={time} />
            </Pressable>
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  )
})

interface RoundIconProps {
  icon: LucideIcon
  color: 'primary' | 'destructive'
}

function RoundIcon({ icon, color }: RoundIconProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'mx-3 h-10 w-10 items-center justify-center rounded-full',
        color === 'primary' ? 'bg-primary-soft' : 'bg-destructive-soft'
      )}>
      <Icon icon={icon} color={color} />
    </View>
  )
}
