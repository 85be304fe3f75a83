import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { useListeningState } from '@/lib/use-listening-state'
import { useRuntime } from '@/lib/use-runtime'
import { getOrbAppearance, type OrbAppearance } from './orb-appearance'
import { OrbDrawing } from './orb-drawing'
import { AppearanceContext } from './use-appearance'
import { useOrbInput } from './use-orb-input'

export function Orb({
  size,
  hasCommandsLeft,
}: {
  size: number
  hasCommandsLeft: boolean
}): ReactNode {
  const { t } = useTranslation()
  const { gesture, activateOrb } = useOrbInput()
  const appearanceStore = useAppearanceStore(hasCommandsLeft)
  const appearance = getOrbAppearance(useListeningState('orb'), hasCommandsLeft)
  const isListening = appearance === 'tapped' || appearance === 'held'
  // Browsers and Android keyboards activate a view with a click. React Native's types omit both props.
  const untypedProps = { onClick: activateOrb, 'aria-pressed': isListening }

  return (
    <GestureDetector gesture={gesture}>
      {/* Listening adds no label or hint: a screen reader would speak it into the microphone. */}
      <View
        testID="orb"
        accessible
        role="button"
        tabIndex={0}
        aria-label={t('speak.orb.label')}
        aria-busy={appearance === 'processing'}
        accessibilityHint={isListening ? undefined : t(`speak.orb.hints.${appearance}`)}
        accessibilityActions={[{ name: 'activate', label: t('speak.orb.label') }]}
        onAccessibilityAction={activateOrb}
        onAccessibilityTap={activateOrb}
        className="items-center justify-center rounded-full web:cursor-pointer"
        style={{ width: size, height: size }}
        {...untypedProps}>
        <AppearanceContext value={appearanceStore}>
          <OrbDrawing size={size} />
        </AppearanceContext>
      </View>
    </GestureDetector>
  )
}

/** Follows the listening state synchronously, so the drawing answers before React renders. */
function useAppearanceStore(hasCommandsLeft: boolean): StoreApi<OrbAppearance> {
  const { listening } = useRuntime().stores
  const [store] = useState(() =>
    createStore(() => getOrbAppearance(listening.getState().orb, hasCommandsLeft))
  )
  useEffect(() => {
    const updateAppearance = (): void =>
      store.setState(getOrbAppearance(listening.getState().orb, hasCommandsLeft))
    updateAppearance()
    return listening.subscribe(updateAppearance)
  }, [store, listening, hasCommandsLeft])
  return store
}
