import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { OutOfCommandsCard } from '@/components/allowance/out-of-commands-card'
import { useRuntime } from '@/lib/use-runtime'
import { CompactRestoreBanner, RestoreBanner } from './restore-banner'

interface IdleCardsProps {
  hasCommandsLeft: boolean
  /** Shows the restore banner in one line, because it shares the space with other content. */
  isCompact: boolean
}

export function IdleCards({ hasCommandsLeft, isCompact }: IdleCardsProps): ReactNode {
  const draftText = useStore(useRuntime().stores.draft, ({ draft }) => draft?.transcript)
  return (
    <>
      {draftText !== undefined &&
        (isCompact ? <CompactRestoreBanner /> : <RestoreBanner text={draftText} />)}
      {!hasCommandsLeft && <OutOfCommandsCard />}
    </>
  )
}
