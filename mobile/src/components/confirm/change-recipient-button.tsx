import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'

export function ChangeRecipientButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation()
  return (
    <Button variant="link" size="small" label={t('confirm.recipient.change')} onPress={onPress} />
  )
}
