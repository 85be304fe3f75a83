import { execSync, spawn } from 'node:child_process'
import path from 'node:path'
import { createInterface } from 'node:readline'

export interface ServerProcess {
  url: string
  /** Sends SIGTERM and resolves to the exit code. */
  stopProcess(): Promise<number | null>
}

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')

/** Runs the server's production build and returns the path of the bundle. */
export function buildServerBundle(): string {
  execSync('npm run --silent build:server', { cwd: ROOT_DIRECTORY })
  return path.join(ROOT_DIRECTORY, 'server/dist/server.cjs')
}

/** Runs Node with `nodeArguments`, and resolves when the process logs a JSON line with a `url`. */
export async function startServerProcess(
  nodeArguments: string[],
  settings: Record<string, string>
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, NODE_ENV: 'production', PORT: '0', LOG_LEVEL: 'info', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve))

  const url = await readLoggedUrl(child.stdout)
  // The process would block on a full pipe if its later logs were left unread.
  child.stdout.resume()

  return {
    url,
    stopProcess() {
      child.kill('SIGTERM')
      return exitCode
    },
  }
}

async function readLoggedUrl(input: NodeJS.ReadableStream): Promise<string> {
  const lines = createInterface({ input })
  for await (const line of lines) {
    const { url } = JSON.parse(line) as { url?: string }
    if (!url) continue
    lines.close()
    return url
  }
  throw new Error('The server process exited before it logged its url.')
}
