import { createControlStore } from './control-store'

const DEFAULT_SERVER_URL = 'http://127.0.0.1:8787'

// Browser tests set `url`, so that one exported bundle works with a server on any port.
const serverControls = createControlStore<{ url: string | null }>('server', { url: null })

export function getServerUrl(): string {
  return serverControls.getState().url ?? process.env.EXPO_PUBLIC_SERVER_URL ?? DEFAULT_SERVER_URL
}
