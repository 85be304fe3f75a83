import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { widgetControls } from '../../stand-ins/widgets'
import { ChoiceControl } from '../choice-control'
import { PanelSection } from '../panel-section'
import { WidgetPreview } from '../widget-preview'

export function WidgetsSection(): ReactNode {
  const feed = useStore(widgetControls, (controls) => controls.feed)
  return (
    <PanelSection title="Widgets">
      <WidgetPreview feed={feed} />
      <ChoiceControl
        label="Updates"
        store={widgetControls}
        field="state"
        options={['working', 'failing']}
      />
    </PanelSection>
  )
}
