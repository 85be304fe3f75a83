import { TIERS } from '@sayso/core/allowance'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/button'
import { simulateReturnToApp } from '../../stand-ins/app-lifecycle'
import { billingControls } from '../../stand-ins/billing'
import { AdapterControl } from '../adapter-control'
import { ChoiceControl } from '../choice-control'
import { PanelSection } from '../panel-section'

export function BillingSection(): ReactNode {
  return (
    <PanelSection title="Billing">
      <AdapterControl store={billingControls} />
      <ChoiceControl
        label="Store"
        store={billingControls}
        field="connection"
        options={['reachable', 'unreachable']}
      />
      <ChoiceControl
        label="Response time, ms"
        store={billingControls}
        field="delayMs"
        options={[400, 3_000, 20_000]}
      />
      <ChoiceControl
        label="Next purchase"
        store={billingControls}
        field="purchaseStatus"
        options={['purchased', 'cancelled', 'pending', 'failed']}
      />
      <ChoiceControl label="Account tier" store={billingControls} field="tier" options={TIERS} />
      <ChoiceControl
        label="Subscription"
        store={billingControls}
        field="subscription"
        options={['active', 'expired', 'restorable']}
      />
      <Button
        variant="outline"
        size="small"
        label="Return from the store"
        onPress={simulateReturnToApp}
      />
    </PanelSection>
  )
}
