import { MAX_TRANSCRIPT_LENGTH } from '@sayso/core/command'
import { getTranscriptText } from '@sayso/core/listening'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { TextInput } from '@/components/ui/text-input'
import { useRuntime } from '@/lib/use-runtime'

export function TypingForm(): ReactNode {
  const { t } = useTranslation()
  const { listeningFlow, stores } = useRuntime()
  const [text, setText] = useState(() => getTranscriptText(stores.listening.getState().transcript))
  const isTooLong = text.length > MAX_TRANSCRIPT_LENGTH

  function changeText(nextText: string): void {
    setText(nextText)
    listeningFlow.editText(nextText)
  }

  return (
    <View className="flex-1 gap-3 px-4 pb-4">
      <TextInput
        label={t('speak.typing.label')}
        variant="message"
        multiline
        autoFocus
        placeholder={t('speak.examples.tell')}
        value={text}
        onChangeText={changeText}
        className="max-h-60 flex-1"
      />
      {isTooLong && (
        <Text role="alert" variant="caption" color="destructive">
          {t('speak.typing.tooLong', { length: text.length, limit: MAX_TRANSCRIPT_LENGTH })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={listeningFlow.cancelCommand}
          className="grow"
        />
        <Button
          label={t('speak.continue')}
          disabled={isTooLong || text.trim() === ''}
          onPress={listeningFlow.submitText}
          className="grow"
        />
      </View>
    </View>
  )
}
