import InfinityIcon from 'lucide-react-native/icons/infinity'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { mergeClassNames } from '@/lib/merge-class-names'
import { useAllowance } from '@/lib/use-allowance'

/** A higher limit is shown as a number only. */
const MAX_DOT_COUNT = 5

export function AllowanceBadge(): ReactNode {
  const { t } = useTranslation()
  const { limit, remainingCount, hasCommandsLeft } = useAllowance()

  if (limit === Infinity) {
    return (
      <Badge
        label={t('allowance.unlimited')}
        leading={<Icon icon={InfinityIcon} size={16} color="primary" />}
      />
    )
  }
  return (
    <Badge
      label={
        hasCommandsLeft
          ? t('allowance.remaining', { remainingCount })
          : t('allowance.noneRemaining')
      }
      leading={
        limit <= MAX_DOT_COUNT && <AllowanceDots dotCount={limit} filledCount={remainingCount} />
      }
    />
  )
}

interface AllowanceDotsProps {
  dotCount: number
  filledCount: number
}

function AllowanceDots({ dotCount, filledCount }: AllowanceDotsProps): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          className={mergeClassNames(
            'h-[7px] w-[7px] rounded-full border',
            index < filledCount ? 'border-primary bg-primary' : 'border-muted-foreground'
          )}
        />
      ))}
    </View>
  )
}
