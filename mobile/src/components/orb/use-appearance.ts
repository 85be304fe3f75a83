import { useIsFocused } from 'expo-router'
import { createContext, use, useEffect, useEffectEvent } from 'react'
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { OrbAppearance } from './orb-appearance'

// The layers of the orb subscribe to the appearance and animate shared values. They never re-render.

const BLEND_TIMING = { duration: 200, easing: Easing.out(Easing.quad) }

/** A blend skips this fraction, because an animation from zero is invisible for its first frames. */
const BLEND_START_FRACTION = 0.4

export const AppearanceContext = createContext<StoreApi<OrbAppearance>>(createStore(() => 'idle'))

/** Is 1 while the orb has one of `appearances` and 0 otherwise. A blend can be interrupted. */
export function useAppearanceWeight(...appearances: OrbAppearance[]): SharedValue<number> {
  const store = use(AppearanceContext)
  const weight = useSharedValue(appearances.includes(store.getState()) ? 1 : 0)
  useAppearanceChange(appearances, (isShown) => {
    const target = isShown ? 1 : 0
    weight.set(weight.get() + (target - weight.get()) * BLEND_START_FRACTION)
    weight.set(withTiming(target, BLEND_TIMING))
  })
  return weight
}

/** Calls `setRunning(true)` while the orb has one of `appearances`, is on screen and may move. */
export function useAppearanceMotion(
  appearances: OrbAppearance[],
  setRunning: (isRunning: boolean) => void
): void {
  const store = use(AppearanceContext)
  const isFocused = useIsFocused()
  const isMotionAllowed = !useReducedMotion() && isFocused
  useAppearanceChange(appearances, (isShown) => setRunning(isShown && isMotionAllowed))

  const applyMotionSetting = useEffectEvent((isAllowed: boolean) => {
    setRunning(isAllowed && appearances.includes(store.getState()))
  })
  useEffect(() => applyMotionSetting(isMotionAllowed), [isMotionAllowed])
}

function useAppearanceChange(
  appearances: OrbAppearance[],
  onChange: (isShown: boolean) => void
): void {
  const store = use(AppearanceContext)
  const handleChange = useEffectEvent((appearance: OrbAppearance, previous: OrbAppearance) => {
    const isShown = appearances.includes(appearance)
    if (isShown !== appearances.includes(previous)) onChange(isShown)
  })
  useEffect(
    () => store.subscribe((appearance, previous) => handleChange(appearance, previous)),
    [store]
  )
}
