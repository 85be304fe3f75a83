import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useEffect, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, TextInput, View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useCommandDetails } from './use-confirmation'

const SECTION_TITLE_HEIGHT = 28

interface ConfirmBodyProps {
  /** Does not scroll, so it stays above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** The layout of every step: the spoken words, the scrolling content and the footer. */
export function ConfirmBody({ footer, children }: ConfirmBodyProps): ReactNode {
  const { t } = useTranslation()
  const { isBasicParsing, spokenText } = useCommandDetails()
  return (
    <>
      <FormScrollView>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption" color="muted-foreground" numberOfLines={3} className="max-w-full">
            {t('common.quoted', { text: spokenText })}
          </Text>
          {isBasicParsing && (
            <Badge label={t('confirm.basicParsing')} leading={<Icon icon={CloudOff} size={14} />} />
          )}
        </View>
        {children}
      </FormScrollView>
      {footer && <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>}
    </>
  )
}

/** Scrolls to the focused field, which the keyboard and the raised footer could otherwise cover. */
function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - SECTION_TITLE_HEIGHT })
      )
    })
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow">
      <View ref={contentRef} collapsable={false} className="grow gap-4 px-4 pb-3">
        {children}
      </View>
    </ScrollView>
  )
}
