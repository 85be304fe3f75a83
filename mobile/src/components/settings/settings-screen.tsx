import { LANGUAGES, type Language } from '@sayso/core/command'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useStore } from 'zustand'
import { MessengerSelector } from '@/components/channel/messenger-selector'
import { Screen } from '@/components/screen/screen'
import { Card } from '@/components/ui/card'
import { Section } from '@/components/ui/section'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/lib/use-runtime'
import { THEME_PREFERENCES } from '@/stores/settings-store'
import { ClearHistoryRow } from './clear-history-row'
import { CurrentPlanCard } from './current-plan-card'

/** Not translated: a user must recognise their language while the interface is in the other one. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', uk: 'Українська' }

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const store = useRuntime().stores.settings
  const settings = useStore(store)
  return (
    <Screen title={t('common.tabs.settings')}>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-6">
        <Section title={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={settings.language}
            onChange={(language) => store.setState({ language })}
          />
        </Section>
        <Section title={t('settings.defaultMessenger')}>
          <MessengerSelector
            label={t('settings.defaultMessenger')}
            value={settings.defaultMessenger}
            onChange={(defaultMessenger) => store.setState({ defaultMessenger })}
          />
        </Section>
        <Card>
          <SwitchRow
            label={t('settings.autoRun.label')}
            description={t('settings.autoRun.description')}
            value={settings.autoRun}
            onChange={(autoRun) => store.setState({ autoRun })}
          />
        </Card>
        <Section title={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={settings.theme}
            onChange={(theme) => store.setState({ theme })}
          />
        </Section>
        <Section title={t('settings.plan')}>
          <CurrentPlanCard />
        </Section>
        <Section title={t('settings.privacy')}>
          <Card>
            <ClearHistoryRow />
          </Card>
          <Text variant="caption" color="muted-foreground">
            {t('settings.privacyNote')}
          </Text>
        </Section>
      </ScrollView>
    </Screen>
  )
}
