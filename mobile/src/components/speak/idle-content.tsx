import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useStore } from 'zustand'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/lib/use-runtime'
import { IdleCards } from './idle-cards'

const EXAMPLE_KEYS = ['call', 'tell', 'ask'] as const

export function IdleContent({ hasCommandsLeft }: { hasCommandsLeft: boolean }): ReactNode {
  const hasDraft = useStore(useRuntime().stores.draft, ({ draft }) => draft !== null)
  return (
    <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-2 px-4">
      {hasDraft || !hasCommandsLeft ? (
        <IdleCards hasCommandsLeft={hasCommandsLeft} isCompact={!hasCommandsLeft} />
      ) : (
        <ExampleCommands />
      )}
    </ScrollView>
  )
}

function ExampleCommands(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Text variant="transcript">{t('speak.prompt')}</Text>
      {EXAMPLE_KEYS.map((key) => (
        <Text key={key} color="muted-foreground">
          {t('common.quoted', { text: t(`speak.examples.${key}`) })}
        </Text>
      ))}
    </>
  )
}
