import { startPreviewServers } from '../../dev/scripts/preview-servers'

export default async function startServers() {
  const { appUrl, serverUrl, stopServers } = await startPreviewServers()
  process.env.E2E_APP_URL = appUrl
  process.env.E2E_SERVER_URL = serverUrl
  return stopServers
}
