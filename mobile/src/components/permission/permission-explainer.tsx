import type { LucideIcon } from 'lucide-react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import BookUser from 'lucide-react-native/icons/book-user'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useRuntime } from '@/lib/use-runtime'

const REASON_ICONS = {
  'microphone-denied': Mic,
  'speech-denied': AudioLines,
  restricted: Lock,
  'contacts-denied': BookUser,
} satisfies Record<string, LucideIcon>

interface PermissionExplainerProps {
  reason: keyof typeof REASON_ICONS
  /** Further actions, shown under the settings button. */
  children?: ReactNode
}

export function PermissionExplainer({ reason, children }: PermissionExplainerProps): ReactNode {
  const { t } = useTranslation()
  const { permissionFlow } = useRuntime()
  return (
    <EmptyState
      icon={REASON_ICONS[reason]}
      title={t(`permission.${reason}.title`)}
      body={t(`permission.${reason}.body`)}>
      <Button
        label={t('permission.openSettings')}
        onPress={() =>
          permissionFlow.recoverPermission(reason === 'contacts-denied' ? 'contacts' : 'speech')
        }
      />
      {children}
    </EmptyState>
  )
}
