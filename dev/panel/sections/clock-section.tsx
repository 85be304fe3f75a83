import { getLocalDate } from '@sayso/core/allowance'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { simulateReturnToApp } from '../../stand-ins/app-lifecycle'
import { SUBSCRIPTION_DAYS } from '../../stand-ins/billing'
import { advanceClock, clockControls, fakeClock } from '../../stand-ins/clock'
import { PanelSection } from '../panel-section'

export function ClockSection(): ReactNode {
  const date = useStore(clockControls, () => getLocalDate(fakeClock.now()))
  return (
    <PanelSection title="Clock">
      <Text variant="caption" color="muted-foreground">
        The date in the app is {date}.
      </Text>
      <Button variant="outline" size="small" label="Start a new day" onPress={() => skipDays(1)} />
      <Button
        variant="outline"
        size="small"
        label={`Skip a billing period (${SUBSCRIPTION_DAYS} days)`}
        onPress={() => skipDays(SUBSCRIPTION_DAYS)}
      />
      <Button variant="outline" size="small" label="Use the real date" onPress={resetClock} />
    </PanelSection>
  )
}

function skipDays(dayCount: number): void {
  advanceClock(dayCount)
  simulateReturnToApp()
}

function resetClock(): void {
  clockControls.setState({ offsetMs: 0 })
  simulateReturnToApp()
}
