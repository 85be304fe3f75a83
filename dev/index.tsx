import '@expo/metro-runtime'
// Must precede every import of Expo Router.
import './stand-ins/page-link'
import { registerRootComponent } from 'expo'
import { useEffect, useState, type ComponentType, type ReactNode } from 'react'
import { createApp } from '@/create-app'
import { DevShell } from './panel/dev-shell'
import { createDevAdapters } from './stand-ins/adapters'
import { loadControlStores } from './stand-ins/control-store'

// The stand-ins must have their saved controls before the app first calls them.
const appPromise = loadControlStores().then(() => createApp(createDevAdapters()))

function DevRoot(): ReactNode {
  const [App, setApp] = useState<ComponentType | null>(null)
  useEffect(() => void appPromise.then((component) => setApp(() => component)), [])
  return (
    App && (
      <DevShell>
        <App />
      </DevShell>
    )
  )
}

registerRootComponent(DevRoot)
