import type { ComponentProps, ReactNode } from 'react'
import { TextInput } from '@/components/ui/text-input'
import { useRuntime } from '@/lib/use-runtime'
import { useCommandDetails } from './use-confirmation'

/** A text field bound to the confirmation's `recipientInput`. */
export function RecipientInput(props: ComponentProps<typeof TextInput>): ReactNode {
  const { editConfirmation } = useRuntime().confirmationFlow
  const { recipientInput } = useCommandDetails()
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      value={recipientInput}
      onChangeText={(text) => editConfirmation((current) => ({ ...current, recipientInput: text }))}
      {...props}
    />
  )
}
