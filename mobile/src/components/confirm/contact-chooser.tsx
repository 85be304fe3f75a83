import {
  formatTarget,
  listCandidates,
  parseRecipientInput,
  selectManualTarget,
  selectPerson,
} from '@sayso/core/confirmation'
import type { Person, Target } from '@sayso/core/contacts'
import { getPrimaryTargetKind } from '@sayso/core/handoff'
import Search from 'lucide-react-native/icons/search'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Section } from '@/components/ui/section'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/lib/use-runtime'
import { CandidateList, ChoiceRow } from './candidate-list'
import { ConfirmBody } from './confirm-body'
import { ContactsAccessCallout } from './contacts-access-callout'
import { RecipientInput } from './recipient-input'
import { useCommandDetails, useConfirmationContext } from './use-confirmation'

/** Lists the spoken matches above the search field, or the search results below it. */
export function ContactChooser({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation()
  const { editConfirmation } = useRuntime().confirmationFlow
  const details = useCommandDetails()
  const context = useConfirmationContext()
  const candidates = listCandidates(details, context)
  const typedTarget = parseRecipientInput(details, context)
  const searchText = details.recipientInput.trim()
  const query = searchText || (details.recipient ? '' : details.contactQuery)
  const hasSpokenMatches = searchText === '' && candidates.length > 0

  const choosePerson = useCallback(
    (person: Person) => {
      editConfirmation((current, currentContext) => selectPerson(current, person, currentContext))
      onDone()
    },
    [editConfirmation, onDone]
  )

  function chooseTarget(target: Target): void {
    editConfirmation((current) => selectManualTarget(current, target, context))
    onDone()
  }

  const backButton = <Button variant="outline" label={t('confirm.chooser.back')} onPress={onDone} />
  return (
    <ConfirmBody footer={details.recipient && backButton}>
      {hasSpokenMatches && <CandidateList candidates={candidates} onChoose={choosePerson} />}
      <Section title={t(`confirm.chooser.${hasSpokenMatches ? 'someoneElse' : 'search'}`)}>
        <SearchField />
        {typedTarget && (
          <Card>
            <ChoiceRow
              name={formatTarget(typedTarget, context.region)}
              isContact={false}
              captions={[t(`confirm.chooser.useTyped.${typedTarget.kind}`)]}
              onPress={() => chooseTarget(typedTarget)}
            />
          </Card>
        )}
        {!hasSpokenMatches && <CandidateList candidates={candidates} onChoose={choosePerson} />}
        {query !== '' && candidates.length === 0 && !typedTarget && (
          <Text color="muted-foreground">{t('confirm.chooser.noMatch', { name: query })}</Text>
        )}
      </Section>
      <ContactsAccessCallout />
    </ConfirmBody>
  )
}

function SearchField(): ReactNode {
  const { t } = useTranslation()
  const { candidates, channel } = useCommandDetails()
  const kind = getPrimaryTargetKind(channel)
  return (
    <View className="justify-center">
      <RecipientInput
        label={t(`confirm.chooser.searchField.${kind}`)}
        placeholder={t(`confirm.chooser.searchPlaceholder.${kind}`)}
        inputMode={kind === 'email' ? 'email' : 'text'}
        enterKeyHint="search"
        autoFocus={candidates.length === 0}
        className="pl-12"
      />
      <View className="pointer-events-none absolute left-4">
        <Icon icon={Search} color="muted-foreground" />
      </View>
    </View>
  )
}
