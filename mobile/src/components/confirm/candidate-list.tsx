import { findDefaultTarget, formatTarget } from '@sayso/core/confirmation'
import type { Candidate, Person } from '@sayso/core/contacts'
import { getPrimaryTargetKind } from '@sayso/core/handoff'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { Card, CardDivider } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { describeRelation, getTargetLabel } from './labels'
import { PersonSummary, type PersonSummaryProps } from './person-summary'
import { useCommandDetails, useConfirmationContext } from './use-confirmation'

interface CandidateListProps {
  candidates: Candidate[]
  onChoose(person: Person): void
}

export function CandidateList({ candidates, onChoose }: CandidateListProps): ReactNode {
  const { t } = useTranslation()
  const details = useCommandDetails()
  const context = useConfirmationContext()

  function listCaptions({ person, relation }: Candidate): string[] {
    const target = findDefaultTarget(person, details, context)
    const targetCaption = target
      ? `${getTargetLabel(target, t)} · ${preventLineBreaks(formatTarget(target, context.region))}`
      : t(`confirm.chooser.noTarget.${getPrimaryTargetKind(details.channel)}`)
    return relation ? [describeRelation(relation, t), targetCaption] : [targetCaption]
  }

  if (candidates.length === 0) return null
  return (
    <Card>
      {candidates.map((candidate, index) => (
        <Fragment key={candidate.person.id}>
          {index > 0 && <CardDivider />}
          <ChoiceRow
            name={candidate.person.displayName}
            isContact
            captions={listCaptions(candidate)}
            onPress={() => onChoose(candidate.person)}
          />
        </Fragment>
      ))}
    </Card>
  )
}

export function ChoiceRow({
  onPress,
  ...summary
}: PersonSummaryProps & { onPress(): void }): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className="active:bg-muted">
      <PersonSummary {...summary}>
        <Icon icon={ChevronRight} color="muted-foreground" />
      </PersonSummary>
    </Pressable>
  )
}

/** Uses no-break spaces, and a word joiner after each hyphen. */
function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0').replace(/-/g, '-\u2060')
}
