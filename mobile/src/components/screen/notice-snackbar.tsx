import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Snackbar } from '@/components/ui/snackbar'
import { useAnnouncement } from '@/lib/use-announcement'
import { useRuntime } from '@/lib/use-runtime'

export function NoticeSnackbar(): ReactNode {
  const { t } = useTranslation()
  const code = useStore(useRuntime().stores.notice, (state) => state.code)
  const isFocused = useIsFocused()
  const message = code && isFocused ? t(`notices.${code}`) : null
  useAnnouncement(message)

  if (message === null) return null
  return (
    <View className="pointer-events-none absolute inset-x-4 bottom-3">
      <Snackbar message={message} />
    </View>
  )
}
