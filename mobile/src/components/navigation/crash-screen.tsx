import type { ErrorBoundaryProps } from 'expo-router'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/screen/screen'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useRuntime } from '@/lib/use-runtime'

/** The error boundary of every route. The stores live outside React, so the draft is unaffected. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  const { confirmationFlow, navigator } = useRuntime()
  // A call must not start from a Confirm screen that the user can no longer see.
  useEffect(() => confirmationFlow.stopCountdown(), [confirmationFlow])

  function returnToSpeak(): void {
    confirmationFlow.closeConfirmation()
    navigator.showSpeak()
    void retry()
  }

  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon={LifeBuoy} title={t('common.crash.title')} body={t('common.crash.body')}>
        <Button label={t('common.crash.action')} onPress={returnToSpeak} />
      </EmptyState>
    </Screen>
  )
}
