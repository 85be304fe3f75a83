import { useEffect, useState, type ReactNode } from 'react'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import type { PushMessage } from '@/ports/push'
import { deliverPushMessage, fakePush } from '../../stand-ins/push'
import { PanelSection } from '../panel-section'

export function PushSection(): ReactNode {
  const [message, setMessage] = useState<PushMessage | null>(null)
  useEffect(() => fakePush.onMessage(setMessage), [])
  return (
    <PanelSection title="Push">
      <Text variant="caption" color="muted-foreground">
        {message
          ? `${message.title}: ${message.body}`
          : 'No feature uses push, so only this panel receives messages.'}
      </Text>
      <Button
        variant="outline"
        size="small"
        label="Deliver a test message"
        onPress={deliverTestMessage}
      />
    </PanelSection>
  )
}

function deliverTestMessage(): void {
  deliverPushMessage({ title: 'Test message', body: `sent at ${new Date().toLocaleTimeString()}` })
}
