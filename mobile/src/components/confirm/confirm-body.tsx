import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useCommandDetails } from './use-confirmation'

interface ConfirmBodyProps {
  /** Does not scroll, so it stays above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** The layout of every step: the spoken words, the scrolling content and the footer. */
export function ConfirmBody({ footer, children }: ConfirmBodyProps): ReactNode {
  const { t } = useTranslation()
  const { isBasicParsing, spokenText } = useCommandDetails()
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-4 px-4 pb-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption" color="muted-foreground" numberOfLines={3} className="max-w-full">
            {t('common.quoted', { text: spokenText })}
          </Text>
          {isBasicParsing && (
            <Badge label={t('confirm.basicParsing')} leading={<Icon icon={CloudOff} size={14} />} />
          )}
        </View>
        {children}
      </ScrollView>
      {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
    </>
  )
}
