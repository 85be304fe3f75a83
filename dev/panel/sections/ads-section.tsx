import type { ReactNode } from 'react'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { adControls } from '../../stand-ins/ads'
import { simulateReturnToApp } from '../../stand-ins/app-lifecycle'
import { AdapterControl } from '../adapter-control'
import { ChoiceControl } from '../choice-control'
import { PanelSection } from '../panel-section'

export function AdsSection(): ReactNode {
  return (
    <PanelSection title="Ads">
      <AdapterControl store={adControls} />
      <ChoiceControl
        label="Availability"
        store={adControls}
        field="availability"
        options={['ready', 'slow', 'unavailable']}
      />
      <ChoiceControl
        label="Rewarded result"
        store={adControls}
        field="rewardedResult"
        options={['interactive', 'completed', 'closed']}
      />
      <Text variant="caption" color="muted-foreground">
        On Free, an interstitial appears on return from every third handoff.
      </Text>
      <Button
        variant="outline"
        size="small"
        label="Return from the handoff"
        onPress={simulateReturnToApp}
      />
    </PanelSection>
  )
}
