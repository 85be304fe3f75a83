import type { OrbState } from '@sayso/core/listening'
import { useKeepAwake } from 'expo-keep-awake'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Orb } from '@/components/orb/orb'
import { getOrbAppearance } from '@/components/orb/orb-appearance'
import { getOrbSize } from '@/components/orb/orb-geometry'
import { Button } from '@/components/ui/button'
import { useRuntime } from '@/lib/use-runtime'
import { OrbCaption } from './orb-caption'
import { TypeInsteadButton } from './type-instead-button'

interface OrbControlsProps {
  orb: OrbState
  hasCommandsLeft: boolean
}

/** Below this screen height, the cards need the space that an empty action row would reserve. */
const SHORT_SCREEN_HEIGHT = 640

/** The space below the orb depends only on the screen, so the orb never moves from under the thumb. */
export function OrbControls({ orb, hasCommandsLeft }: OrbControlsProps): ReactNode {
  const { height } = useWindowDimensions()
  const isShortScreen = height < SHORT_SCREEN_HEIGHT
  const action = <SecondaryAction orb={orb} hasCommandsLeft={hasCommandsLeft} />
  return (
    <View className="items-center px-4 pb-1.5">
      {isShortScreen && action}
      <Orb size={getOrbSize(height)} hasCommandsLeft={hasCommandsLeft} />
      <OrbCaption orb={orb} hasCommandsLeft={hasCommandsLeft} />
      {!isShortScreen && <View className="h-12 justify-center">{action}</View>}
      {orb.status === 'listening' && <ScreenWakeLock />}
    </View>
  )
}

function SecondaryAction({ orb, hasCommandsLeft }: OrbControlsProps): ReactNode {
  const { t } = useTranslation()
  const { listeningFlow } = useRuntime()
  const appearance = getOrbAppearance(orb, hasCommandsLeft)
  if (orb.status === 'restored') {
    return (
      <Button
        variant="link"
        size="medium"
        trailingIcon={ArrowRight}
        label={t('speak.continue')}
        onPress={listeningFlow.submitText}
      />
    )
  }
  if (appearance === 'tapped' || appearance === 'processing') {
    return (
      <Button
        variant="ghost"
        size="medium"
        icon={X}
        label={t('common.cancel')}
        onPress={listeningFlow.cancelCommand}
      />
    )
  }
  return appearance === 'error' ? <TypeInsteadButton /> : null
}

/** Auto-lock would background the app and end a long dictation. */
function ScreenWakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}
