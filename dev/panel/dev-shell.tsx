import Wrench from 'lucide-react-native/icons/wrench'
import { useState, type ReactNode } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { mergeClassNames } from '@/lib/merge-class-names'
import { AdOverlay } from '../stand-ins/ad-views'
import { DevPanel } from './dev-panel'

/** The narrowest window that fits the app's column and the panel side by side. */
const WIDE_WINDOW_WIDTH = 860

/** Shows the app as a phone-width column, with the panel beside it or behind an edge tab. */
export function DevShell({ children }: { children: ReactNode }): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH
  const [isPanelOpen, setPanelOpen] = useState(false)
  return (
    <View
      className={mergeClassNames(
        'flex-1 flex-row items-center justify-center gap-6 bg-muted',
        isWide && 'p-4'
      )}>
      <View
        role="main"
        className={mergeClassNames(
          'h-full max-w-[480px] flex-1 overflow-hidden bg-background',
          isWide && 'max-h-[844px] max-w-[390px] rounded-lg border border-border'
        )}>
        {children}
        <AdOverlay />
      </View>
      {isWide && (
        <View className="h-full max-h-[844px] w-[380px] overflow-hidden rounded-lg border border-border">
          <DevPanel />
        </View>
      )}
      {!isWide && isPanelOpen && (
        <View className="native:pt-12 absolute inset-0 bg-card">
          <DevPanel onClose={() => setPanelOpen(false)} />
        </View>
      )}
      {!isWide && !isPanelOpen && (
        <View
          role="complementary"
          aria-label="Stand-ins"
          testID="dev-panel-tab"
          className="absolute right-0 top-1/2">
          <Pressable
            role="button"
            aria-label="Open the stand-in panel"
            onPress={() => setPanelOpen(true)}
            className="h-12 w-4 items-center justify-center rounded-l-lg bg-muted">
            <Icon icon={Wrench} size={11} color="muted-foreground" />
          </Pressable>
        </View>
      )}
    </View>
  )
}
