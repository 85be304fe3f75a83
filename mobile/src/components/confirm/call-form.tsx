import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/lib/use-announcement'
import { Avatar } from './avatar'
import { ChangeRecipientButton } from './change-recipient-button'
import { CountdownRing } from './countdown-ring'
import type { FormProps } from './form-props'
import { TargetPicker } from './target-picker'
import { TargetWarning } from './target-warning'
import { useConfirmationState } from './use-confirmation'

/** Below this window height, the full-size ring would push the number out of view. */
const COMPACT_WINDOW_HEIGHT = 740
const REGULAR_SIZES = { ring: 192, avatar: 144 }
const COMPACT_SIZES = { ring: 92, avatar: 72 }

export function CallForm({ recipient, onChangeRecipient }: FormProps): ReactNode {
  const { t } = useTranslation()
  const sizes = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_SIZES : REGULAR_SIZES
  const countdown = useConfirmationState((state) => state.countdown)
  const isCounting = typeof countdown === 'number'
  const name = recipient.displayName
  useAnnouncement(isCounting ? t('confirm.countdown.announcement', { name }) : null)

  return (
    <View className="grow justify-center gap-2">
      <View className="items-center">
        <View
          className="items-center justify-center"
          style={{ width: sizes.ring, height: sizes.ring }}>
          {isCounting && <CountdownRing size={sizes.ring} remainingSeconds={countdown} />}
          <Avatar name={recipient.contactId === null ? null : name} size={sizes.avatar} />
        </View>
        <Text variant="title" className="mt-2 w-full text-center">
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-center gap-x-3">
          {/* The minimum width keeps Change under the finger whose touch stops the countdown. */}
          {countdown !== null && (
            <Text color="muted-foreground" className="min-w-36 text-center">
              {isCounting
                ? t('confirm.countdown.remaining', { seconds: countdown })
                : t('confirm.countdown.ready')}
            </Text>
          )}
          <ChangeRecipientButton onPress={onChangeRecipient} />
        </View>
      </View>
      <TargetWarning recipient={recipient} />
      <TargetPicker />
    </View>
  )
}
