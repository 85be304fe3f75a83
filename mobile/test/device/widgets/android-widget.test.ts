import { AppRegistry, NativeModules } from 'react-native'
import { beforeEach, expect, test, vi } from 'vitest'
import { COLOR_TOKENS } from '@/lib/theme/tokens'
import { createSystemWidgets } from '../../../device/widgets/system-widgets.android'

const widgetBridge = vi.hoisted(() => ({ grantImageAccessToLauncher: vi.fn() }))

// The library's own JavaScript runs. It is loaded from source so that it gets the mock below.
vi.mock('react-native-android-widget', () => import('react-native-android-widget/src/index'))
vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: { registerHeadlessTask: vi.fn() },
  NativeModules: {
    AndroidWidget: { getWidgetInfo: vi.fn(async () => []), drawWidgetById: vi.fn() },
  },
}))
vi.mock('expo', () => ({ requireNativeModule: () => widgetBridge }))

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget

const WIDE_WIDGET = { widgetName: 'HomeScreenWidget', widgetId: 7, width: 338, height: 158 }
const FEED = {
  language: 'en',
  commands: [
    { id: 'first', name: 'Anna', channel: 'telegram' },
    { id: 'second', name: null, channel: 'phone' },
  ],
}

/** Returns the light and dark view trees that the native side receives. */
async function drawWidget(feed, widgetInfo = WIDE_WIDGET) {
  getWidgetInfo.mockResolvedValueOnce([widgetInfo])
  const treesPromise = new Promise((resolve) => drawWidgetById.mockImplementationOnce(resolve))
  await createSystemWidgets({ urlScheme: 'sayso' }).publishFeed(feed)
  return treesPromise
}

function collectProps({ props, children = [] }, name) {
  return [props[name] ?? [], ...children.map((child) => collectProps(child, name))].flat()
}

beforeEach(() => vi.clearAllMocks())

test('a wide widget links to listening and to each command', async () => {
  const { light } = await drawWidget(FEED)
  expect(collectProps(light, 'clickActionData')).toEqual([
    { uri: 'sayso://?listen=1' },
    { uri: 'sayso://?repeat=first' },
    { uri: 'sayso://?repeat=second' },
  ])
})

test('a narrow widget links only to listening', async () => {
  const { light } = await drawWidget(FEED, { ...WIDE_WIDGET, width: 158 })
  expect(collectProps(light, 'clickActionData')).toEqual([{ uri: 'sayso://?listen=1' }])
})

test("every tap area has a label in the app's language", async () => {
  const { light } = await drawWidget({ ...FEED, language: 'uk' })
  expect(collectProps(light, 'accessibilityLabel')).toEqual([
    'Сказати команду',
    'Повторити: Anna, Telegram',
    'Повторити: Без імені, Телефон',
  ])
})

test('an empty feed shows the empty state', async () => {
  const { light } = await drawWidget({ ...FEED, commands: [] })
  expect(collectProps(light, 'text')).toContain('Your commands will appear here.')
})

test.each(['light', 'dark'])('the %s widget has the background of that theme', async (scheme) => {
  const trees = await drawWidget(FEED)
  expect(trees[scheme].props.backgroundColor).toBe(COLOR_TOKENS[scheme].background)
})

test('the launcher gets access to the images before they are drawn', async () => {
  await drawWidget(FEED)
  expect(widgetBridge.grantImageAccessToLauncher).toHaveBeenCalledBefore(drawWidgetById)
})

test('a widget that is added while the app is closed waits for the first feed', async () => {
  const widgets = createSystemWidgets({ urlScheme: 'sayso' })
  const [, getHeadlessTask] = AppRegistry.registerHeadlessTask.mock.lastCall
  const taskPromise = getHeadlessTask()({ ...WIDE_WIDGET, widgetAction: 'WIDGET_ADDED' })
  await new Promise(setImmediate)
  expect(drawWidgetById).not.toHaveBeenCalled()
  await widgets.publishFeed(FEED)
  await taskPromise
  expect(collectProps(drawWidgetById.mock.lastCall[0].light, 'text')).toContain('Anna')
})
