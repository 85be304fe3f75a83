import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { ContactsSection } from './sections/contacts-section'
import { HandoffLogSection } from './sections/handoff-log-section'
import { OtherAppsSection } from './sections/other-apps-section'
import { PhraseSection } from './sections/phrase-section'
import { RecognizerSection } from './sections/recognizer-section'
import { BillingSection } from './sections/billing-section'
import { AdsSection } from './sections/ads-section'
import { PushSection } from './sections/push-section'
import { ClockSection } from './sections/clock-section'
import { DeviceSection } from './sections/device-section'
import { WidgetsSection } from './sections/widgets-section'

export function DevPanel({ onClose }: { onClose?(): void }): ReactNode {
  return (
    <View role="complementary" aria-label="Stand-ins" className="flex-1 bg-card">
      <View className="flex-row items-center p-4">
        <View className="flex-1">
          <Text variant="heading">Stand-ins</Text>
          <Text variant="caption" color="muted-foreground">
            They replace the phone in development.
          </Text>
        </View>
        {onClose && <IconButton icon={X} label="Close the stand-in panel" onPress={onClose} />}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        <PhraseSection />
        <HandoffLogSection />
        <RecognizerSection />
        <ContactsSection />
        <OtherAppsSection />
        <WidgetsSection />
        <BillingSection />
        <AdsSection />
        <PushSection />
        <ClockSection />
        <DeviceSection />
      </ScrollView>
    </View>
  )
}
