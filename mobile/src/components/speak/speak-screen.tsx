import { useFocusEffect } from 'expo-router'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { AdBannerSlot } from '@/components/ads/ad-banner-slot'
import { AllowanceBadge } from '@/components/allowance/allowance-badge'
import { PermissionExplainer } from '@/components/permission/permission-explainer'
import { Screen } from '@/components/screen/screen'
import { useAllowance } from '@/lib/use-allowance'
import { useListeningState } from '@/lib/use-listening-state'
import { useRuntime } from '@/lib/use-runtime'
import { IdleCards } from './idle-cards'
import { OrbControls } from './orb-controls'
import { TranscriptArea } from './transcript-area'
import { TypeInsteadButton } from './type-instead-button'
import { TypingForm } from './typing-form'

export function SpeakScreen(): ReactNode {
  const { t } = useTranslation()
  const { listeningFlow } = useRuntime()
  useFocusEffect(useCallback(() => listeningFlow.interruptListening, [listeningFlow]))
  return (
    <Screen title={t('common.appName')} accessory={<AllowanceBadge />}>
      <SpeakContent />
    </Screen>
  )
}

function SpeakContent(): ReactNode {
  const orb = useListeningState('orb')
  const permission = useStore(useRuntime().stores.permissions, (state) => state.speech)
  const { hasCommandsLeft } = useAllowance()

  if (orb.status === 'typing') return <TypingForm />
  if (orb.status === 'idle' && permission !== 'granted' && permission !== 'undetermined') {
    return (
      <>
        <View className="gap-2 px-4">
          <IdleCards hasCommandsLeft={hasCommandsLeft} isCompact />
        </View>
        <PermissionExplainer reason={permission}>
          {hasCommandsLeft && <TypeInsteadButton />}
        </PermissionExplainer>
      </>
    )
  }
  return (
    <>
      <TranscriptArea status={orb.status} hasCommandsLeft={hasCommandsLeft} />
      <OrbControls orb={orb} hasCommandsLeft={hasCommandsLeft} />
      <AdBannerSlot />
    </>
  )
}
