import Keyboard from 'lucide-react-native/icons/keyboard'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { useRuntime } from '@/lib/use-runtime'

export function TypeInsteadButton(): ReactNode {
  const { t } = useTranslation()
  const { listeningFlow } = useRuntime()
  return (
    <Button
      variant="ghost"
      size="medium"
      icon={Keyboard}
      label={t('speak.typeInstead')}
      onPress={listeningFlow.startTyping}
    />
  )
}
