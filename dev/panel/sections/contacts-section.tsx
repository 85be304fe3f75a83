import type { ReactNode } from 'react'
import { Text } from '@/components/ui/text'
import { contactsControls } from '../../stand-ins/contacts'
import { SAMPLE_CARDS } from '../../stand-ins/sample-cards'
import { ChoiceControl } from '../choice-control'
import { PanelSection } from '../panel-section'

export function ContactsSection(): ReactNode {
  return (
    <PanelSection title="Contacts">
      <Text variant="caption" color="muted-foreground">
        {SAMPLE_CARDS.map((card) => card.name ?? card.company).join(', ')}
      </Text>
      <ChoiceControl
        label="Contacts permission"
        store={contactsControls}
        field="permission"
        options={['undetermined', 'granted', 'limited', 'denied']}
      />
      <ChoiceControl
        label="Answer to the contacts dialog"
        store={contactsControls}
        field="dialogAnswer"
        options={['granted', 'limited', 'denied']}
      />
      <ChoiceControl
        label="Reading the address book"
        store={contactsControls}
        field="readResult"
        options={['succeeds', 'fails']}
      />
    </PanelSection>
  )
}
