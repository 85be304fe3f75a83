import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'

const EXAMPLE_KEYS = ['call', 'tell', 'ask'] as const

export function ExampleCommands(): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-2">
      <Text variant="transcript">{t('speak.prompt')}</Text>
      {EXAMPLE_KEYS.map((key) => (
        <Text key={key} color="muted-foreground">
          {t('common.quoted', { text: t(`speak.examples.${key}`) })}
        </Text>
      ))}
    </View>
  )
}
