import type { Recipient } from '@sayso/core/confirmation'

export interface FormProps {
  recipient: Recipient
  onChangeRecipient(): void
}
