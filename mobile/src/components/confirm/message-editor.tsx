import { MAX_MESSAGE_LENGTH } from '@sayso/core/command'
import { toggleExactText } from '@sayso/core/confirmation'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { TextInput } from '@/components/ui/text-input'
import { useRuntime } from '@/lib/use-runtime'
import { useConfirmation } from './use-confirmation'

/** A longer text would overflow the field in the large font. */
const MAX_LARGE_FONT_LENGTH = 200

/** The field has no `maxLength`, which would truncate a longer dictation. */
export function MessageEditor(): ReactNode {
  const { t } = useTranslation()
  const { editConfirmation } = useRuntime().confirmationFlow
  const { messageText, textVersions } = useConfirmation()
  const [isFocused, setFocused] = useState(false)
  // Decided once, so that the font does not change while the user types.
  const [isLongText] = useState(messageText.length > MAX_LARGE_FONT_LENGTH)
  const isExact = textVersions?.selected === 'exact'
  return (
    <Card className={isFocused ? 'border-primary' : 'border-input'}>
      <TextInput
        multiline
        variant={isLongText ? 'body' : 'message'}
        label={t('confirm.message.field')}
        placeholder={t('confirm.message.placeholder')}
        value={messageText}
        onChangeText={(text) => editConfirmation((current) => ({ ...current, messageText: text }))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="max-h-60 min-h-24 border-0 pb-0 web:[field-sizing:content] web:[outline-style:none]"
      />
      <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-3 px-4">
        {textVersions && (
          <Button
            variant="link"
            size="small"
            label={t(`confirm.message.${isExact ? 'useRephrased' : 'useExact'}`)}
            onPress={() => editConfirmation(toggleExactText)}
          />
        )}
        <Text
          variant="caption"
          color={messageText.length > MAX_MESSAGE_LENGTH ? 'destructive' : 'muted-foreground'}
          className="ml-auto">
          {t('confirm.message.counter', { length: messageText.length, limit: MAX_MESSAGE_LENGTH })}
        </Text>
      </View>
    </Card>
  )
}
