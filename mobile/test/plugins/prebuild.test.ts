// Checks the generated native projects as text. Nothing here compiles native code.
import { CHANNELS, LANGUAGES } from '@sayso/core/command'
import { buildProbeUrl } from '@sayso/core/handoff'
import { parseLaunchLink } from '@sayso/core/launch-link'
import path from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { Language, Parser } from 'web-tree-sitter'
import { createI18n } from '@/lib/i18n/create-i18n'
import { createHistoryEntry } from '../support/records'
import { loadTestRuntime } from '../support/test-runtime'
import { PrebuiltProject } from './prebuilt-project'

const PREBUILD_TIMEOUT_MS = 180_000
const APP_GROUP = 'group.com.sayso.app'

const project = new PrebuiltProject()

const listProbedSchemes = (platform) =>
  CHANNELS.map((channel) => buildProbeUrl(channel, platform).split(':')[0])

/** Returns the first group of every match, and fails if there is none. */
function extractMatches(text, pattern) {
  const matches = [...text.matchAll(pattern)].map(([, group]) => group)
  expect(matches, `matches of ${pattern}`).not.toEqual([])
  return matches
}

beforeAll(
  () =>
    project.runPrebuild({
      APP_VARIANT: 'production',
      EXPO_PUBLIC_SERVER_URL: 'https://sayso.example',
    }),
  PREBUILD_TIMEOUT_MS
)
afterAll(() => project.removeDirectory())

test.each([
  ['apple', ['WidgetBridgeModule', 'IntentLinkSubscriber', 'RecordingHapticsSubscriber']],
  ['android', ['com.sayso.widgetbridge.WidgetBridgeModule']],
])('autolinking finds the local modules for %s', async (platform, classNames) => {
  const toolArguments = ['resolve', '--json', '--platform', platform]
  const output = await project.runExpoTool('expo/bin/autolinking', toolArguments)
  for (const className of classNames) expect(output).toContain(`"${className}"`)
})

describe('the Xcode project', () => {
  let app, extension
  beforeAll(() => {
    ;[app, extension] = project.readXcodeTargets()
  })

  const listPhaseFiles = (target, phaseType) =>
    target.props.buildPhases
      .filter((phase) => phase.props.isa === phaseType)
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path))

  test('the app embeds the widget extension', () => {
    expect(extension.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(
      'com.sayso.app.widget'
    )
    expect(listPhaseFiles(app, 'PBXCopyFilesBuildPhase')).toEqual(['SaysoWidgets.appex'])
  })

  test.each(['IPHONEOS_DEPLOYMENT_TARGET', 'MARKETING_VERSION'])(
    'both targets have the same %s',
    (setting) => {
      expect(app.getDefaultBuildSetting(setting)).toBeDefined()
      expect(extension.getDefaultBuildSetting(setting)).toBe(app.getDefaultBuildSetting(setting))
    }
  )

  test('the extension compiles only the widget directory', () => {
    const groups = extension.props.fileSystemSynchronizedGroups
    expect(groups.map((group) => group.props.path)).toEqual(['widget'])
    expect(listPhaseFiles(extension, 'PBXSourcesBuildPhase')).toEqual([])
  })

  test('the intent, its constants and its strings also belong to the app', () => {
    const { exceptions } = extension.props.fileSystemSynchronizedGroups[0].props
    const appException = exceptions.find((exception) => exception.props.target === app)
    expect(appException.props.membershipExceptions).toEqual([
      '_shared/AppConstants.swift',
      '_shared/ListenIntent.swift',
      '_shared/Localizable.xcstrings',
    ])
  })

  test('the App Shortcuts belong to the app', () => {
    expect(listPhaseFiles(app, 'PBXSourcesBuildPhase')).toContain('Sayso/SaysoShortcuts.swift')
  })

  test('the App Group is the only entitlement of both targets', () => {
    for (const target of [app, extension]) {
      const filePath = path.join('ios', target.getDefaultBuildSetting('CODE_SIGN_ENTITLEMENTS'))
      expect(project.readPlist(filePath)).toEqual({
        'com.apple.security.application-groups': [APP_GROUP],
      })
    }
  })
})

describe('Info.plist', () => {
  const USAGE_KEYS = [
    'NSContactsUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]
  const readInfoPlist = () => project.readPlist('ios/Sayso/Info.plist')

  test("registers the app's scheme", () => {
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('sayso')
  })

  test('declares every scheme that the app probes', () => {
    expect(readInfoPlist().LSApplicationQueriesSchemes).toEqual(
      expect.arrayContaining([...listProbedSchemes('ios'), 'facetime-audio'])
    )
  })

  test('declares only the permissions that the app uses', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'))
    expect(keys).toEqual(USAGE_KEYS)
  })

  test.each(USAGE_KEYS)('has its own %s in both languages', (key) => {
    const readStrings = (language) =>
      project.readText(`ios/Sayso/Supporting/${language}.lproj/InfoPlist.strings`)
    expect(readStrings('en')).toContain(`${key} = "${readInfoPlist()[key]}";`)
    expect(readStrings('uk')).toMatch(new RegExp(`${key} = ".*[а-я].*";`))
  })

  test('allows only HTTPS', () => {
    expect(readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    })
  })
})

describe('the Swift sources', () => {
  const readSwift = (directory) =>
    project
      .listFiles(directory, '.swift')
      .map((filePath) => project.readText(filePath))
      .join('\n')
  const readConstant = (name) => readSwift('targets').match(`static let ${name} = "(.+)"`)[1]
  const listGeneratedNames = (extension) =>
    project
      .listFiles('targets/widget/generated', extension)
      .map((filePath) => path.basename(filePath, extension))

  test('have no syntax errors', async () => {
    await Parser.init()
    const grammarPath = require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm')
    const parser = new Parser().setLanguage(await Language.load(grammarPath))
    const hasSyntaxError = (source) => parser.parse(source).rootNode.hasError
    const filePaths = ['targets', 'modules'].flatMap((directory) =>
      project.listFiles(directory, '.swift')
    )
    expect(hasSyntaxError('struct Unclosed {')).toBe(true)
    expect(filePaths).toContain('targets/widget/_shared/AppConstants.swift')
    expect(filePaths.filter((filePath) => hasSyntaxError(project.readText(filePath)))).toEqual([])
  })

  test('open links that the app understands', () => {
    expect(parseLaunchLink(readConstant('listenLink'))).toEqual({ type: 'listen' })
    expect(parseLaunchLink(`${readConstant('repeatLinkPrefix')}abc`)).toEqual({
      type: 'repeat',
      historyId: 'abc',
    })
  })

  test('read the feed from the App Group', () => {
    expect(readConstant('appGroup')).toBe(APP_GROUP)
  })

  test('decode the keys that the app publishes', async () => {
    const { stores, widgets } = await loadTestRuntime()
    await stores.history.addEntry(createHistoryEntry(1))
    const [feed] = widgets.publishFeed.mock.lastCall
    const listProperties = (structName) =>
      extractMatches(readSwift('targets').match(`struct ${structName}: [^}]+`)[0], /let (\w+):/g)
    expect(listProperties('WidgetFeed')).toEqual(Object.keys(feed))
    expect(listProperties('WidgetCommand')).toEqual(Object.keys(feed.commands[0]))
  })

  test('post the notification that the app observes', () => {
    const pattern = /Notification\.Name\("(\w+)"\)/g
    expect(extractMatches(readSwift('targets'), pattern)).toEqual(
      extractMatches(readSwift('modules'), pattern)
    )
  })

  test.each(LANGUAGES)("use string keys that have the app's %s translations", (language) => {
    const { strings } = JSON.parse(project.readText('targets/widget/_shared/Localizable.xcstrings'))
    const { t } = createI18n(language)
    const literalKeys = extractMatches(readSwift('targets'), /"((?:widgets|common)\.\w+)"/g)
    for (const key of [...literalKeys, ...CHANNELS.map((channel) => `channels.${channel}`)]) {
      expect(strings[key]?.localizations[language].stringUnit.value, key).toBe(t(key))
    }
  })

  test('use colours that the asset catalog has', () => {
    const colorNames = extractMatches(readSwift('targets'), /Color\("(.+?)"\)/g)
    expect(listGeneratedNames('.colorset')).toEqual(expect.arrayContaining(colorNames))
  })

  test('use glyphs that the asset catalog has', () => {
    const literalNames = extractMatches(readSwift('targets'), /Glyph\(name: "(\w+)"/g)
    const imageNames = [...literalNames, ...CHANNELS].map((name) => `glyph-${name}`)
    expect(listGeneratedNames('.imageset')).toEqual(expect.arrayContaining(imageNames))
  })

  test('have their fonts registered in the extension', () => {
    const fontFiles = listGeneratedNames('.ttf').map((name) => `${name}.ttf`)
    expect(project.readPlist('targets/widget/Info.plist').UIAppFonts).toEqual(fontFiles)
  })
})

describe('the Android project', () => {
  const MAIN_DIRECTORY = 'android/app/src/main'
  let manifest, application
  beforeAll(async () => {
    manifest = (await project.readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`)).manifest
    application = manifest.application[0]
  })

  /** `reference` has the form `@xml/name`. */
  const readResource = (reference) =>
    project.readXml(`${MAIN_DIRECTORY}/res/${reference.slice(1)}.xml`)
  const readMetadataResource = (component) =>
    readResource(component['meta-data'][0].$['android:resource'])

  test('requests only the permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    expect(names).toEqual(['INTERNET', 'READ_CONTACTS', 'RECORD_AUDIO', 'VIBRATE'])
  })

  test.each(listProbedSchemes('android'))('declares the %s scheme for any host', (scheme) => {
    const queries = manifest.queries[0].intent.map((intent) => intent.data?.[0].$)
    expect(queries).toContainEqual({ 'android:scheme': scheme })
    expect(queries).toContainEqual({ 'android:scheme': scheme, 'android:host': '*' })
  })

  test('declares the speech recognition service', () => {
    const actions = manifest.queries[0].intent.map((intent) => intent.action[0].$['android:name'])
    expect(actions).toContain('android.speech.RecognitionService')
  })

  test('does not allow cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false')
  })

  test('excludes its data from backups and transfers', async () => {
    const resource = await readResource(application.$['android:dataExtractionRules'])
    const [transferRules] = resource['data-extraction-rules']['device-transfer']
    expect(application.$['android:allowBackup']).toBe('false')
    expect(transferRules.exclude.map(({ $ }) => $.domain)).toEqual(
      expect.arrayContaining(['database', 'file'])
    )
  })

  test('registers the home screen widget', async () => {
    const resource = await readMetadataResource(application.receiver[0])
    expect(application.receiver[0].$['android:name']).toBe('.widget.HomeScreenWidget')
    expect(resource['appwidget-provider'].$['android:widgetCategory']).toBe('home_screen')
  })

  test("overrides the library's exported image provider", async () => {
    const libraryManifestPath =
      '../node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml'
    const libraryManifest = (await project.readXml(libraryManifestPath)).manifest
    const libraryAttributes = libraryManifest.application[0].provider[0].$
    expect(application.provider[0].$).toEqual({
      'android:name': libraryManifest.$.package + libraryAttributes['android:name'],
      'android:authorities': libraryAttributes['android:authorities'],
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'tools:replace': 'android:exported',
    })
  })

  test('has a launcher shortcut that starts listening', async () => {
    const { shortcuts } = await readMetadataResource(application.activity[0])
    const intent = shortcuts.shortcut[0].intent[0].$
    expect(parseLaunchLink(intent['android:data'])).toEqual({ type: 'listen' })
    expect(intent['android:targetClass']).toBe('com.sayso.app.MainActivity')
  })

  test.each([
    ['values', 'Speak a command'],
    ['values-b+uk', 'Сказати команду'],
  ])('labels the shortcut in %s', (directory, expectedLabel) => {
    expect(project.readText(`${MAIN_DIRECTORY}/res/${directory}/strings.xml`)).toContain(
      expectedLabel
    )
  })

  test('discards a redelivered link before Expo reads it', () => {
    const source = project.readText(`${MAIN_DIRECTORY}/java/com/sayso/app/MainActivity.kt`)
    expect(source).toMatch(/LAUNCHED_FROM_HISTORY.+intent\.data = null.+super\.onCreate/s)
  })

  test('strips debug logging from a release', () => {
    expect(project.readText('android/gradle.properties')).toContain(
      'android.enableMinifyInReleaseBuilds=true'
    )
    expect(project.readText('android/app/build.gradle')).toContain('proguard-android-optimize.txt')
    expect(project.readText('android/app/proguard-rules.pro')).toContain(
      '-assumenosideeffects class android.util.Log'
    )
  })
})
