import { router, useFocusEffect } from 'expo-router'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Screen } from '@/components/screen/screen'
import { useRuntime } from '@/lib/use-runtime'
import { allowsAccess } from '@/stores/permission-store'
import { PermissionExplainer } from './permission-explainer'

export function ContactsPermissionScreen(): ReactNode {
  const { t } = useTranslation()
  const hasAccess = useStore(useRuntime().stores.permissions, ({ contacts }) =>
    allowsAccess(contacts)
  )
  useFocusEffect(
    useCallback(() => {
      if (hasAccess) router.back()
    }, [hasAccess])
  )

  return (
    <Screen
      title={t('common.appName')}
      closeButton={{ label: t('common.close'), onPress: () => router.back() }}>
      <PermissionExplainer reason="contacts-denied" />
    </Screen>
  )
}
