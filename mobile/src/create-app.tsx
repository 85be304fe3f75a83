import '../global.css'
import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import type { i18n } from 'i18next'
import { colorScheme } from 'nativewind'
import { useEffect, useState, type ComponentType, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { loadRuntime, type Runtime } from '@/flow/runtime'
import { createI18n } from '@/lib/i18n/create-i18n'
import { systemServices } from '@/lib/system-services'
import { loadFonts } from '@/lib/theme/load-fonts'
import { RuntimeContext } from '@/lib/use-runtime'
import type { Adapters } from '@/ports/adapters'

interface LoadedApp {
  runtime: Runtime
  translations: i18n
}

/** Builds the root component. Every entry point calls this with its own adapters. */
export function createApp(adapters: Adapters): ComponentType {
  void SplashScreen.preventAutoHideAsync()
  const appPromise = loadApp(adapters)

  return function App(): ReactNode {
    const [app, setApp] = useState<LoadedApp | null>(null)
    useEffect(() => void appPromise.then(setApp), [])

    if (!app) return null
    return (
      <RuntimeContext value={app.runtime}>
        <I18nextProvider i18n={app.translations}>
          <ExpoRoot context={require.context('./app')} />
        </I18nextProvider>
      </RuntimeContext>
    )
  }
}

async function loadApp(adapters: Adapters): Promise<LoadedApp> {
  const [runtime] = await Promise.all([
    loadRuntime({ ...adapters, ...systemServices }),
    // The app is usable with the system font, so a font failure must not keep the splash up.
    loadFonts().catch(() => undefined),
  ])
  const { settings } = runtime.stores
  // A phone applies the scheme asynchronously, so it is requested while the splash is still up.
  colorScheme.set(settings.getState().theme)
  const translations = createI18n(settings.getState().language)
  settings.subscribe(({ language }) => {
    if (language !== translations.language) void translations.changeLanguage(language)
  })
  return { runtime, translations }
}
