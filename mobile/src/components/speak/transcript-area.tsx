import type { OrbState } from '@sayso/core/listening'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useStore } from 'zustand'
import { useListeningState } from '@/lib/use-listening-state'
import { useRuntime } from '@/lib/use-runtime'
import { ExampleCommands } from './example-commands'
import { IdleCards } from './idle-cards'
import { TranscriptView } from './transcript-view'

interface TranscriptAreaProps {
  status: OrbState['status']
  hasCommandsLeft: boolean
}

/** The space above the orb: the transcript if there is one, else any cards, else examples. */
export function TranscriptArea({ status, hasCommandsLeft }: TranscriptAreaProps): ReactNode {
  const transcript = useListeningState('transcript')
  const hasDraft = useStore(useRuntime().stores.draft, ({ draft }) => draft !== null)
  if (transcript.segments.length > 0 || transcript.partial !== '') {
    return <TranscriptView transcript={transcript} isMuted={status === 'error'} />
  }
  const hasCards = status === 'idle' && (hasDraft || !hasCommandsLeft)
  return (
    <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-2 px-4">
      {hasCards ? (
        <IdleCards hasCommandsLeft={hasCommandsLeft} isCompact={!hasCommandsLeft} />
      ) : (
        <ExampleCommands />
      )}
    </ScrollView>
  )
}
