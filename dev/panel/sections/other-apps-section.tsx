import { HANDOFF_URL_SCHEMES } from '@sayso/core/handoff'
import type { ReactNode } from 'react'
import { linkControls } from '../../stand-ins/link-opener'
import { ChoiceControl } from '../choice-control'
import { PanelSection } from '../panel-section'

export function OtherAppsSection(): ReactNode {
  return (
    <PanelSection title="Other apps">
      <ChoiceControl
        label="Link formats"
        store={linkControls}
        field="platform"
        options={['ios', 'android']}
      />
      <ChoiceControl
        label="Not installed"
        store={linkControls}
        field="missingScheme"
        options={['none', ...HANDOFF_URL_SCHEMES]}
      />
      <ChoiceControl
        label="Opening a link"
        store={linkControls}
        field="openResult"
        options={['succeeds', 'fails']}
      />
    </PanelSection>
  )
}
