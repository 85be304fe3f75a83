import type { Channel } from '@sayso/core/command'
import { buildRepeatLink } from '@sayso/core/launch-link'
import type { TFunction } from 'i18next'
import type { WidgetCommand } from '@/ports/widgets'

/** Indexes into the feed's commands, by row. */
export const TILE_ROWS = [
  [0, 1],
  [2, 3],
]

export interface CommandTile {
  name: string
  channel: Channel
  channelName: string
  accessibilityLabel: string
  url: string
}

export function buildCommandTile(
  command: WidgetCommand,
  t: TFunction,
  urlScheme: string
): CommandTile {
  const name = command.name ?? t('widgets.unnamed')
  const channelName = t(`channels.${command.channel}`)
  return {
    name,
    channel: command.channel,
    channelName,
    accessibilityLabel: `${t('widgets.repeat')}: ${name}, ${channelName}`,
    url: buildRepeatLink(urlScheme, command.id),
  }
}
