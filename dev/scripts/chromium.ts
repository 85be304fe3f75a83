import which from 'which'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns the executable that CHROMIUM_PATH names, else the one on PATH. Throws if there is none. */
export function findChromium(
  environment: Record<string, string | undefined> = process.env
): string {
  const { CHROMIUM_PATH, PATH } = environment
  const commands = CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS
  for (const command of commands) {
    const executablePath = which.sync(command, { path: PATH, nothrow: true })
    if (executablePath) return executablePath
  }
  throw new Error(
    `Chromium was not found (tried ${commands.join(', ')}). Install it or set CHROMIUM_PATH.`
  )
}
