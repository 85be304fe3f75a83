import type { ReactNode } from 'react'
import { adControls } from '../../stand-ins/ads'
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
    </PanelSection>
  )
}
