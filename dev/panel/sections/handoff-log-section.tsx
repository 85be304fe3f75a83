import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Text } from '@/components/ui/text'
import { linkControls } from '../../stand-ins/link-opener'
import { PanelSection } from '../panel-section'

const VISIBLE_URL_COUNT = 3

export function HandoffLogSection(): ReactNode {
  const { copiedText, openedUrls } = useStore(linkControls)
  const recentUrls = openedUrls.slice(-VISIBLE_URL_COUNT).reverse()
  return (
    <PanelSection title="Handed-off links" isInitiallyExpanded>
      {recentUrls.length === 0 && (
        <Text variant="caption" color="muted-foreground">
          The link that a phone would open appears here.
        </Text>
      )}
      {recentUrls.map((url, index) => (
        <LogEntry key={index} title={url} text={extractMessageText(url)} />
      ))}
      {copiedText !== null && <LogEntry title="Clipboard" text={copiedText} />}
    </PanelSection>
  )
}

function LogEntry({ title, text }: { title: string; text: string | null }): ReactNode {
  return (
    <View className="gap-1 rounded-lg bg-primary-soft px-3 py-2">
      <Text selectable variant="captionMedium" color="primary" numberOfLines={3}>
        {title}
      </Text>
      {text !== null && (
        <Text selectable variant="caption" numberOfLines={3}>
          {text}
        </Text>
      )}
    </View>
  )
}

function extractMessageText(url: string): string | null {
  // The entry for an Android SMS intent already has its text unencoded.
  if (url.startsWith('smsto:')) return null
  const encodedText = /[?&](?:body|text)=([^&]+)/.exec(url)?.[1]
  return encodedText ? decodeURIComponent(encodedText) : null
}
