import { buildListenLink } from '@sayso/core/launch-link'
import { buildOrbSvg } from '@sayso/mobile/device/widgets/artwork'
import {
  buildCommandTile,
  TILE_ROWS,
  type CommandTile,
} from '@sayso/mobile/device/widgets/command-tile'
import type { TFunction } from 'i18next'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { CHANNEL_ICONS } from '@/components/channel/channel-icons'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { createI18n } from '@/lib/i18n/create-i18n'
import { useTheme } from '@/lib/theme/use-theme'
import type { WidgetFeed } from '@/ports/widgets'
import { sendLaunchLink, URL_SCHEME } from '../stand-ins/launch-links'

const FRAME_CLASS_NAME = 'h-[158px] rounded-[22px] border border-border bg-background p-3'
const TILE_CLASS_NAME = 'flex-1 justify-center rounded-[10px] border border-border px-2'
const BODY_STYLE = { fontSize: 13, lineHeight: 16 }
const CAPTION_STYLE = { fontSize: 12, lineHeight: 16 }

/** The medium, small and Lock Screen widgets, at their sizes on a 390 pt wide iPhone. */
export function WidgetPreview({ feed }: { feed: WidgetFeed }): ReactNode {
  const { t } = createI18n(feed.language)
  const tiles = feed.commands.map((command) => buildCommandTile(command, t, URL_SCHEME))
  return (
    <View testID="widget-preview" className="max-w-[338px] gap-3">
      <View className={`${FRAME_CLASS_NAME} flex-row gap-3`}>
        <View className="w-[84px]">
          <ListenButton t={t} />
        </View>
        {tiles.length > 0 ? <CommandGrid tiles={tiles} /> : <EmptyState t={t} />}
      </View>
      <View className="flex-row items-center gap-6">
        <View className={`${FRAME_CLASS_NAME} w-[158px]`}>
          <ListenButton t={t} />
        </View>
        <Pressable
          role="button"
          aria-label={t('widgets.listen')}
          onPress={sendListenLink}
          className="size-[72px] items-center justify-center rounded-full bg-muted active:opacity-70">
          <Icon icon={Mic} size={28} />
        </Pressable>
      </View>
    </View>
  )
}

function sendListenLink(): void {
  sendLaunchLink(buildListenLink(URL_SCHEME))
}

function ListenButton({ t }: { t: TFunction }): ReactNode {
  const { scheme } = useTheme()
  return (
    <Pressable
      role="button"
      aria-label={t('widgets.listen')}
      onPress={sendListenLink}
      className="flex-1 items-center justify-center active:opacity-70">
      <SvgXml xml={buildOrbSvg(scheme)} width={80} height={80} />
      <Text variant="heading" className="mt-1.5" style={{ fontSize: 19 }}>
        {t('common.appName')}
      </Text>
      <Caption text={t('widgets.listenHint')} />
    </Pressable>
  )
}

function CommandGrid({ tiles }: { tiles: CommandTile[] }): ReactNode {
  return (
    <View className="flex-1 gap-1.5">
      {TILE_ROWS.map((indexes, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row gap-1.5">
          {indexes.map((index) => (
            <CommandButton key={index} tile={tiles[index]} />
          ))}
        </View>
      ))}
    </View>
  )
}

function CommandButton({ tile }: { tile: CommandTile | undefined }): ReactNode {
  if (!tile) return <View className={TILE_CLASS_NAME} />
  return (
    <Pressable
      role="button"
      aria-label={tile.accessibilityLabel}
      onPress={() => sendLaunchLink(tile.url)}
      className={`${TILE_CLASS_NAME} gap-0.5 bg-card active:opacity-70`}>
      <Text variant="captionMedium" numberOfLines={2} style={BODY_STYLE}>
        {tile.name}
      </Text>
      <View className="flex-row items-center gap-1">
        <Icon icon={CHANNEL_ICONS[tile.channel]} size={14} color="primary" />
        <Caption text={tile.channelName} />
      </View>
    </Pressable>
  )
}

function EmptyState({ t }: { t: TFunction }): ReactNode {
  return (
    <View className={TILE_CLASS_NAME}>
      <Text
        variant="captionMedium"
        color="muted-foreground"
        className="text-center"
        style={BODY_STYLE}>
        {t('widgets.empty')}
      </Text>
    </View>
  )
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="captionMedium" color="muted-foreground" numberOfLines={1} style={CAPTION_STYLE}>
      {text}
    </Text>
  )
}
