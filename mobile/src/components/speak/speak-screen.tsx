import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { PermissionExplainer } from '@/components/permission/permission-explainer'
import { Screen } from '@/components/screen/screen'
import { useRuntime } from '@/lib/use-runtime'

export function SpeakScreen(): ReactNode {
  const { t } = useTranslation()
  const permission = useStore(useRuntime().stores.permissions, (state) => state.speech)
  return (
    <Screen title={t('common.appName')}>
      {permission !== 'granted' && permission !== 'undetermined' && (
        <PermissionExplainer reason={permission} />
      )}
    </Screen>
  )
}
