import type { Transcript } from '@sayso/core/listening'
import { memo, useMemo, useRef, type ReactNode } from 'react'
import { ScrollView, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native'
import { Text } from '@/components/ui/text'
import { splitParagraphs, type Paragraph } from '@/lib/split-paragraphs'

/** Within this distance of the end, the view follows new words. */
const FOLLOW_THRESHOLD = 24

export function TranscriptView({
  transcript,
  isMuted,
}: {
  transcript: Transcript
  isMuted: boolean
}): ReactNode {
  const paragraphs = useMemo(() => splitParagraphs(transcript), [transcript])
  const scrollViewRef = useRef<ScrollView>(null)
  const scrollStateRef = useRef({ offset: 0, isFollowing: true })

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const previous = scrollStateRef.current
    const offset = nativeEvent.contentOffset.y
    const distanceToEnd =
      nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset
    const hasScrolledUp = offset < previous.offset
    scrollStateRef.current = {
      offset,
      isFollowing: distanceToEnd <= FOLLOW_THRESHOLD || (previous.isFollowing && !hasScrolledUp),
    }
  }

  function followNewestWord(): void {
    if (scrollStateRef.current.isFollowing) scrollViewRef.current?.scrollToEnd({ animated: false })
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="transcript"
      tabIndex={0}
      onScroll={trackScroll}
      scrollEventThrottle={16}
      onContentSizeChange={followNewestWord}
      className="flex-1"
      contentContainerClassName="px-4 pb-2">
      {paragraphs.map((paragraph, index) => (
        <TranscriptParagraph key={index} {...paragraph} isMuted={isMuted} />
      ))}
    </ScrollView>
  )
}

const TranscriptParagraph = memo(function TranscriptParagraph(
  props: Paragraph & { isMuted: boolean }
): ReactNode {
  return (
    <Text variant="transcript" color={props.isMuted ? 'muted-foreground' : 'foreground'}>
      {props.finishedText}
      <Text variant="transcript" color="muted-foreground">
        {props.partialText}
      </Text>
    </Text>
  )
})
