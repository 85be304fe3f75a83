import { findDefaultTarget, formatTarget } from '@sayso/core/confirmation'
import type { Candidate, Person, Target } from '@sayso/core/contacts'
import { getPrimaryTargetKind } from '@sayso/core/handoff'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Fragment, memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { Card, CardDivider } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { addTouchLock } from '@/lib/touch-lock'
import { describeRelation, getTargetLabel } from './labels'
import { PersonSummary, type PersonSummaryProps } from './person-summary'
import { useCommandDetails, useConfirmationContext } from './use-confirmation'

/** Separates a label from its number, and leaves no trailing mark when the number wraps. */
const EN_SPACE = '\u2002'

interface CandidateListProps {
  candidates: Candidate[]
  onChoose(person: Person): void
}

export function CandidateList({ candidates, onChoose }: CandidateListProps): ReactNode {
  const details = useCommandDetails()
  const context = useConfirmationContext()

  if (candidates.length === 0) return null
  return (
    <Card>
      {candidates.map((candidate, index) => (
        <Fragment key={candidate.person.id}>
          {index > 0 && <CardDivider />}
          <CandidateRow
            {...candidate}
            target={findDefaultTarget(candidate.person, details, context)}
            expectedKind={getPrimaryTargetKind(details.channel)}
            region={context.region}
            onChoose={onChoose}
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
    <Pressable role="button" onPress={addTouchLock(onPress)} className="active:bg-muted">
      <PersonSummary {...summary}>
        <Icon icon={ChevronRight} color="muted-foreground" />
      </PersonSummary>
    </Pressable>
  )
}

interface CandidateRowProps extends Candidate {
  target: Target | null
  expectedKind: Target['kind']
  region: string
  onChoose(person: Person): void
}

/** Memoised, because a keystroke in the search field leaves many of the rows unchanged. */
const CandidateRow = memo(function CandidateRow(props: CandidateRowProps): ReactNode {
  const { person, relation, target, expectedKind, region, onChoose } = props
  const { t } = useTranslation()
  const targetCaption = target
    ? getTargetLabel(target, t) + EN_SPACE + preventLineBreaks(formatTarget(target, region))
    : t(`confirm.chooser.noTarget.${expectedKind}`)
  return (
    <ChoiceRow
      name={person.displayName}
      isContact
      captions={relation ? [describeRelation(relation, t), targetCaption] : [targetCaption]}
      onPress={() => onChoose(person)}
    />
  )
})

/** Uses no-break spaces, and a word joiner after each hyphen. */
function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0').replace(/-/g, '-\u2060')
}
