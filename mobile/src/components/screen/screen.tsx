import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useIsTouchLocked } from '@/lib/touch-lock'
import { NoticeSnackbar } from './notice-snackbar'

/** Titles are already large, and they share a row with a control. */
const TITLE_MAX_FONT_SCALE = 1.3

interface ScreenProps {
  title: string
  /** Shown at the end of the title row. */
  accessory?: ReactNode
  /** Makes the screen a modal: adds a close button, and the bottom inset that a tab bar would cover. */
  closeButton?: { label: string; onPress(): void }
  children: ReactNode
}

/** The frame of every screen: safe area, keyboard avoidance, title row and notices. */
export function Screen({ title, accessory, closeButton, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const isTouchLocked = useIsTouchLocked()
  return (
    <View
      collapsable={false}
      className="flex-1 bg-background"
      style={[
        { paddingTop: insets.top, paddingBottom: closeButton ? insets.bottom : 0 },
        isTouchLocked && styles.touchLocked,
      ]}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
            className="flex-1">
            {title}
          </Text>
          {accessory}
          {closeButton && <IconButton icon={X} {...closeButton} />}
        </View>
        <View className="flex-1">
          {children}
          <NoticeSnackbar />
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({ touchLocked: { pointerEvents: 'box-only' } })
