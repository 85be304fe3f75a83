import { formatTarget, listTargets, selectTarget } from '@sayso/core/confirmation'
import type { Target } from '@sayso/core/contacts'
import { Fragment, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card, CardDivider } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/merge-class-names'
import { useRuntime } from '@/lib/use-runtime'
import { getTargetLabel } from './labels'
import { useCommandDetails, useConfirmationContext } from './use-confirmation'

/** A longer list is collapsed, so that it does not push the message out of view. */
const COLLAPSED_ROW_COUNT = 3

/** A card of the recipient's numbers and addresses, below an optional `header`. */
export function TargetPicker({ header }: { header?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const details = useCommandDetails()
  const targets = listTargets(details, useConfirmationContext())
  const [isExpanded, setExpanded] = useState(false)
  const selectedValue = details.recipient?.target?.value
  const visibleTargets = targets.filter(
    ({ value }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || value === selectedValue
  )

  if (targets.length === 0) return header && <Card>{header}</Card>
  return (
    <Card>
      {header}
      <View role="radiogroup" aria-label={t('confirm.recipient.targets')}>
        {visibleTargets.map((target, index) => (
          <Fragment key={target.value}>
            {(index > 0 || header) && <CardDivider />}
            <TargetRow target={target} isSelected={target.value === selectedValue} />
          </Fragment>
        ))}
      </View>
      {visibleTargets.length < targets.length && (
        <>
          <CardDivider />
          <Button
            variant="link"
            size="small"
            label={t('confirm.recipient.showAll', { total: targets.length })}
            onPress={() => setExpanded(true)}
          />
        </>
      )}
    </Card>
  )
}

function TargetRow({ target, isSelected }: { target: Target; isSelected: boolean }): ReactNode {
  const { t } = useTranslation()
  const { editConfirmation } = useRuntime().confirmationFlow
  const { region } = useConfirmationContext()
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => editConfirmation((current, context) => selectTarget(current, target, context))}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-muted">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="caption" color="muted-foreground" className="min-w-[76px] max-w-full">
          {getTargetLabel(target, t)}
        </Text>
        <Text className="max-w-full">{formatTarget(target, region)}</Text>
      </View>
      <View
        className={mergeClassNames(
          'h-5 w-5 rounded-full',
          isSelected ? 'border-[6px] border-primary' : 'border border-input'
        )}
      />
    </Pressable>
  )
}
