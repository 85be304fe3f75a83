import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/lib/use-runtime'

export function RestoreBanner({ text }: { text: string }): ReactNode {
  const { t } = useTranslation()
  const { listeningFlow } = useRuntime()
  return (
    <Card className="px-4 py-3.5">
      <Text role="heading" aria-level={2} variant="heading">
        {t('speak.restore.title')}
      </Text>
      <Text variant="caption" color="muted-foreground" numberOfLines={2}>
        {t('common.quoted', { text })}
      </Text>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          size="medium"
          label={t('speak.restore.discard')}
          onPress={listeningFlow.discardDraft}
          className="grow"
        />
        <Button
          size="medium"
          label={t('speak.restore.restore')}
          onPress={listeningFlow.restoreDraft}
          className="grow"
        />
      </View>
    </Card>
  )
}

export function CompactRestoreBanner(): ReactNode {
  const { t } = useTranslation()
  const { listeningFlow } = useRuntime()
  return (
    <Card className="flex-row items-center pl-4">
      <Text variant="captionMedium" className="flex-1 pr-2">
        {t('speak.restore.title')}
      </Text>
      <Button
        variant="link"
        size="small"
        label={t('speak.restore.restore')}
        onPress={listeningFlow.restoreDraft}
      />
      <IconButton
        variant="ghost"
        icon={X}
        label={t('speak.restore.discard')}
        onPress={listeningFlow.discardDraft}
      />
    </Card>
  )
}
