import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { TextInput } from '@/components/ui/text-input'
import { recognizerControls } from '../../stand-ins/recognizer-controls'
import { DEFAULT_PHRASES } from '../../stand-ins/scripted-recognizer'
import { ChoiceControl } from '../choice-control'
import { PanelSection } from '../panel-section'

export function PhraseSection(): ReactNode {
  const phrase = useStore(recognizerControls, (state) => state.phrase)
  return (
    <PanelSection title="What the orb hears" isInitiallyExpanded>
      <TextInput
        label="Next phrase"
        multiline
        placeholder={DEFAULT_PHRASES.en}
        value={phrase}
        onChangeText={(text) => recognizerControls.setState({ phrase: text })}
      />
      <ChoiceControl
        label="Source"
        store={recognizerControls}
        field="source"
        options={['scripted', 'microphone']}
      />
    </PanelSection>
  )
}
