import { MAX_MESSAGE_LENGTH } from '@sayso/core/command'
import {
  evaluateAcceptance,
  findFallbackChannel,
  getRemainingStep,
  isMessengerCall,
  selectChannel,
} from '@sayso/core/confirmation'
import { getPrimaryTargetKind } from '@sayso/core/handoff'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { CHANNEL_ICONS } from '@/components/channel/channel-icons'
import { Button } from '@/components/ui/button'
import { Callout } from '@/components/ui/callout'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/lib/use-runtime'
import {
  useCommandDetails,
  useConfirmation,
  useConfirmationContext,
  useConfirmationState,
} from './use-confirmation'

/** The accept button or, when the channel or target is unusable, the reason and the alternatives. */
export function ConfirmFooter({ onTypeTarget }: { onTypeTarget(): void }): ReactNode {
  const { t } = useTranslation()
  const confirmation = useConfirmation()
  const failure = useConfirmationState((state) => state.failure)
  const { plan, blocker } = evaluateAcceptance(confirmation, useConfirmationContext())
  const problem = blocker?.code ?? failure
  const remainingStep = plan && !failure ? getRemainingStep(plan) : null
  const values = {
    app: t(`channels.${confirmation.channel}`),
    name: confirmation.recipient?.displayName,
    suffix: plan?.address.omittedSuffix,
    limit: MAX_MESSAGE_LENGTH,
  }

  if (problem === 'empty-text') {
    return (
      <>
        <AcceptButton isDisabled />
        <Footnote text={t('confirm.problem.empty-text')} />
      </>
    )
  }
  const isUnreachable = blocker !== null && blocker.field !== 'text'
  return (
    <>
      {problem && (
        <Callout
          variant={problem === 'call-not-started' ? 'info' : 'error'}
          message={t(`confirm.problem.${problem}`, values)}
        />
      )}
      {isUnreachable ? <FallbackButton variant="primary" /> : <AcceptButton isDisabled={!plan} />}
      {remainingStep && <Footnote text={t(`confirm.remainingStep.${remainingStep}`, values)} />}
      {blocker?.field === 'target' && (
        <Button
          variant="outline"
          label={t(`confirm.typeTarget.${getPrimaryTargetKind(confirmation.channel)}`)}
          onPress={onTypeTarget}
        />
      )}
      {plan && isMessengerCall(confirmation) && <FallbackButton variant="outline" />}
      {plan && <StopCountdownButton />}
    </>
  )
}

function AcceptButton({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation()
  const { acceptConfirmation } = useRuntime().confirmationFlow
  const { channel } = useCommandDetails()
  const isHandingOff = useConfirmationState((state) => state.status === 'handing-off')
  const isSystemCall = channel === 'phone' || channel === 'facetime'
  return (
    <Button
      label={t(`confirm.accept.${channel}`)}
      icon={isSystemCall ? CHANNEL_ICONS[channel] : undefined}
      trailingIcon={isSystemCall ? undefined : ArrowUpRight}
      disabled={isDisabled}
      isLoading={isHandingOff}
      onPress={acceptConfirmation}
    />
  )
}

function FallbackButton({ variant }: { variant: 'primary' | 'outline' }): ReactNode {
  const { t } = useTranslation()
  const { editConfirmation } = useRuntime().confirmationFlow
  const context = useConfirmationContext()
  const channel = findFallbackChannel(useConfirmation(), context)
  if (!channel) return null
  return (
    <Button
      variant={variant}
      label={t(`confirm.switchTo.${channel}`)}
      icon={CHANNEL_ICONS[channel]}
      onPress={() => editConfirmation((current) => selectChannel(current, channel, context))}
    />
  )
}

/** Stays after the stop, so that Call does not move under the finger that stopped the countdown. */
function StopCountdownButton(): ReactNode {
  const { t } = useTranslation()
  const { stopCountdown } = useRuntime().confirmationFlow
  const countdown = useConfirmationState((state) => state.countdown)
  if (countdown === null) return null
  const isStopped = countdown === 'stopped'
  return (
    <Button
      variant={isStopped ? 'ghost' : 'outline'}
      label={t(`confirm.countdown.${isStopped ? 'stopped' : 'stop'}`)}
      disabled={isStopped}
      onPress={stopCountdown}
    />
  )
}

function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="muted-foreground" className="text-center">
      {text}
    </Text>
  )
}
