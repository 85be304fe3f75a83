import type { ReactNode } from 'react'
import { recognizerControls } from '../../stand-ins/recognizer-controls'
import { ChoiceControl } from '../choice-control'
import { PanelSection } from '../panel-section'

export function RecognizerSection(): ReactNode {
  return (
    <PanelSection title="Recogniser">
      <ChoiceControl
        label="Behaviour"
        store={recognizerControls}
        field="behavior"
        options={[
          'speaks',
          'restarts',
          'silent',
          'busy',
          'network',
          'failed',
          'interrupted',
          'microphone-unavailable',
          'language-unavailable',
          'service-unavailable',
        ]}
      />
      <ChoiceControl
        label="Milliseconds per word"
        store={recognizerControls}
        field="wordIntervalMs"
        options={[20, 280, 700]}
      />
      <ChoiceControl
        label="Speech permission"
        store={recognizerControls}
        field="permission"
        options={['undetermined', 'granted', 'microphone-denied', 'speech-denied', 'restricted']}
      />
      <ChoiceControl
        label="Answer to the speech dialog"
        store={recognizerControls}
        field="dialogAnswer"
        options={['granted', 'microphone-denied']}
      />
    </PanelSection>
  )
}
