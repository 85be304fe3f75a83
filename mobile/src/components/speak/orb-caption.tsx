import type { ErrorCause, OrbState } from '@sayso/core/listening'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useAnnouncement } from '@/lib/use-announcement'

const CAPTION_HEIGHT = 52
const MAX_CAPTION_FONT_SCALE = 1.3

type CaptionKey =
  | ErrorCause
  | 'idle'
  | 'holdHint'
  | 'limit'
  | 'restored'
  | 'starting'
  | 'pressed'
  | 'tapped'
  | 'held'
  | 'processing'

export function OrbCaption({
  orb,
  hasCommandsLeft,
}: {
  orb: OrbState
  hasCommandsLeft: boolean
}): ReactNode {
  const { t } = useTranslation()
  const key = getCaptionKey(orb, hasCommandsLeft)
  const title = t(`speak.captions.${key}.title`)
  const hint = t(`speak.captions.${key}.hint`)
  // Only states in which the microphone is closed are announced, because the recogniser would hear it.
  useAnnouncement(
    orb.status === 'error' || orb.status === 'parsing' || orb.status === 'restored'
      ? `${title}. ${hint}`
      : null
  )

  // Enlarged text wraps, so its second lines are reserved in every state.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CAPTION_FONT_SCALE)
  const minHeight = fontScale > 1 ? 1.8 * CAPTION_HEIGHT * fontScale : CAPTION_HEIGHT
  return (
    <View className="pt-1" style={{ minHeight }}>
      <Text
        variant="lead"
        color={orb.status === 'error' ? 'destructive' : 'foreground'}
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        className="text-center">
        {title}
      </Text>
      <Text
        variant="caption"
        color="muted-foreground"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        className="text-center">
        {hint}
      </Text>
    </View>
  )
}

function getCaptionKey(orb: OrbState, hasCommandsLeft: boolean): CaptionKey {
  switch (orb.status) {
    case 'listening':
      return orb.hasMicrophoneOpened ? orb.gesture.mode : 'starting'
    case 'requesting-permission':
      return 'starting'
    case 'awaiting-final':
    case 'parsing':
      return 'processing'
    case 'error':
      return orb.cause
  }
  if (!hasCommandsLeft) return 'limit'
  if (orb.status !== 'idle') return 'restored'
  return orb.showsHoldHint ? 'holdHint' : 'idle'
}
