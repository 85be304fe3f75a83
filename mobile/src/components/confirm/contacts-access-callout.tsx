import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Callout } from '@/components/ui/callout'
import { useRuntime } from '@/lib/use-runtime'

/** Explains why some or all contacts are missing, and offers the remedy. */
export function ContactsAccessCallout(): ReactNode {
  const { t } = useTranslation()
  const { contactIndexFlow, stores } = useRuntime()
  const permission = useStore(stores.permissions, (state) => state.contacts)
  const hasIndex = useStore(stores.contactIndex, (state) => state.index !== null)

  if (permission === 'denied' || permission === 'undetermined') {
    const onPress = (): void => router.navigate('/permission')
    const action = { label: t('confirm.access.deniedAction'), onPress }
    return <Callout message={t('confirm.access.denied')} action={action} />
  }
  if (!hasIndex) {
    const action = { label: t('common.tryAgain'), onPress: contactIndexFlow.reloadIndex }
    return <Callout message={t('confirm.access.failed')} action={action} />
  }
  if (permission === 'limited') {
    const onPress = contactIndexFlow.extendLimitedAccess
    const action = { label: t('confirm.access.limitedAction'), onPress }
    return <Callout message={t('confirm.access.limited')} action={action} />
  }
  return null
}
