// The library calls these components as plain functions, so they can't use hooks or context.
import { buildListenLink } from '@sayso/core/launch-link'
import type { TFunction } from 'i18next'
import type { JSX } from 'react'
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget'
import { createI18n } from '@/lib/i18n/create-i18n'
import { COLOR_TOKENS, FONT_FAMILIES, type ColorScheme } from '@/lib/theme/tokens'
import type { WidgetCommand, WidgetFeed } from '@/ports/widgets'
import { buildGlyphSvg, buildOrbSvg } from './artwork'
import { buildCommandTile, TILE_ROWS } from './command-tile'

// All sizes are in dp.
const PADDING = 12
const TILE_GAP = 6
const LISTEN_COLUMN_WIDTH = 84
const MAX_ORB_SIZE = 80
/** The height of the two lines under the orb, with their margin. */
const CAPTION_HEIGHT = 54
/** A narrower widget shows only the orb. */
const MIN_WIDTH_WITH_COMMANDS = 270
const MIN_HEIGHT_WITH_TWO_LINE_NAMES = 150

const FILL_ROW: FlexWidgetStyle = { flex: 1, width: 0, height: 'match_parent' }

interface WidgetSize {
  width: number
  height: number
}

interface WidgetProps {
  commands: WidgetCommand[]
  size: WidgetSize
  colorScheme: ColorScheme
  urlScheme: string
  t: TFunction
}

export function renderAndroidWidget(
  { language, commands }: WidgetFeed,
  size: WidgetSize,
  urlScheme: string
): WidgetRepresentation {
  const props = { commands, size, urlScheme, t: createI18n(language).t }
  return {
    light: <HomeScreenWidget {...props} colorScheme="light" />,
    dark: <HomeScreenWidget {...props} colorScheme="dark" />,
  }
}

function HomeScreenWidget(props: WidgetProps): JSX.Element {
  const RecentCommands = props.commands.length > 0 ? CommandGrid : EmptyState
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: PADDING,
        padding: PADDING,
        borderRadius: 22,
        backgroundColor: COLOR_TOKENS[props.colorScheme].background,
      }}>
      <ListenButton {...props} />
      {canShowCommands(props.size) && <RecentCommands {...props} />}
    </FlexWidget>
  )
}

function ListenButton({ size, colorScheme, urlScheme, t }: WidgetProps): JSX.Element {
  const colors = COLOR_TOKENS[colorScheme]
  const orbSize = Math.min(MAX_ORB_SIZE, size.height - 2 * PADDING - CAPTION_HEIGHT)
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: buildListenLink(urlScheme) }}
      accessibilityLabel={t('widgets.listen')}
      style={{
        width: canShowCommands(size) ? LISTEN_COLUMN_WIDTH : 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 10,
      }}>
      <SvgWidget
        svg={buildOrbSvg(colorScheme)}
        style={{ width: orbSize, height: orbSize, marginBottom: 6 }}
      />
      <TextWidget
        text={t('common.appName')}
        allowFontScaling={false}
        style={{ fontFamily: FONT_FAMILIES.serif, fontSize: 19, color: colors.foreground }}
      />
      <Caption text={t('widgets.listenHint')} colorScheme={colorScheme} />
    </FlexWidget>
  )
}

function CommandGrid(props: WidgetProps): JSX.Element {
  return (
    <FlexWidget style={{ ...FILL_ROW, flexGap: TILE_GAP }}>
      {TILE_ROWS.map((indexes, rowIndex) => (
        <FlexWidget
          key={rowIndex}
          style={{
            flex: 1,
            width: 'match_parent',
            height: 0,
            flexDirection: 'row',
            flexGap: TILE_GAP,
          }}>
          {indexes.map((index) => (
            <CommandButton key={index} index={index} {...props} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  )
}

function CommandButton(props: WidgetProps & { index: number }): JSX.Element {
  const { commands, index, size, colorScheme, urlScheme, t } = props
  const colors = COLOR_TOKENS[colorScheme]
  const command = commands[index]
  if (!command) return <FlexWidget style={buildOutlineStyle(colorScheme)} />
  const tile = buildCommandTile(command, t, urlScheme)
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: tile.url }}
      accessibilityLabel={tile.accessibilityLabel}
      style={{ ...buildOutlineStyle(colorScheme), backgroundColor: colors.card }}>
      <TextWidget
        text={tile.name}
        maxLines={size.height >= MIN_HEIGHT_WITH_TWO_LINE_NAMES ? 2 : 1}
        truncate="END"
        style={{ fontFamily: FONT_FAMILIES['sans-medium'], fontSize: 13, color: colors.foreground }}
      />
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', marginTop: 2 }}>
        <SvgWidget
          svg={buildGlyphSvg(tile.channel, colors.primary)}
          style={{ width: 14, height: 14, marginRight: 4 }}
        />
        <Caption text={tile.channelName} colorScheme={colorScheme} />
      </FlexWidget>
    </FlexWidget>
  )
}

function EmptyState({ colorScheme, t }: WidgetProps): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={t('widgets.empty')}
      style={{ ...buildOutlineStyle(colorScheme), alignItems: 'center' }}>
      <TextWidget
        text={t('widgets.empty')}
        style={{
          fontFamily: FONT_FAMILIES['sans-medium'],
          fontSize: 13,
          textAlign: 'center',
          color: COLOR_TOKENS[colorScheme]['muted-foreground'],
        }}
      />
    </FlexWidget>
  )
}

function Caption({ text, colorScheme }: { text: string; colorScheme: ColorScheme }): JSX.Element {
  const color = COLOR_TOKENS[colorScheme]['muted-foreground']
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ fontFamily: FONT_FAMILIES['sans-medium'], fontSize: 12, color }}
    />
  )
}

function canShowCommands({ width }: WidgetSize): boolean {
  return width >= MIN_WIDTH_WITH_COMMANDS
}

function buildOutlineStyle(colorScheme: ColorScheme): FlexWidgetStyle {
  return {
    ...FILL_ROW,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: COLOR_TOKENS[colorScheme].border,
  }
}
