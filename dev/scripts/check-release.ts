// Exports the release entry for both platforms, prints the sizes, and fails if either bundle holds
// development or test code.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs'
import { availableParallelism, tmpdir } from 'node:os'
import path from 'node:path'
import { findSourceViolations } from './release-sources'

const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile')
const PLATFORMS = ['ios', 'android'] as const
/** React Native ships no Hermes compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64'

/** One platform's entry in the metadata.json that `expo export` writes. */
interface ExportedFiles {
  bundle: string
  assets: { path: string; ext: string }[]
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sayso-release-'))
try {
  exportRelease()
  const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'))
  for (const platform of PLATFORMS) checkPlatform(platform, fileMetadata[platform])
} finally {
  rmSync(outputDirectory, { recursive: true })
}

function exportRelease(): void {
  const expoArguments = ['export', '--source-maps', '--output-dir', outputDirectory]
  // Metro's default leaves one of two cores idle.
  expoArguments.push('--max-workers', String(availableParallelism()))
  if (!CAN_COMPILE_BYTECODE) expoArguments.push('--no-bytecode', '--no-minify')
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: MOBILE_DIRECTORY,
    // The output is shown only on failure, as part of the thrown error.
    stdio: 'pipe',
    encoding: 'utf8',
    env: {
      ...process.env,
      APP_VARIANT: 'production',
      EXPO_PUBLIC_SERVER_URL: 'https://sayso.example',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  })
}

function checkPlatform(platform: string, { bundle, assets }: ExportedFiles): void {
  const sources: string[] = JSON.parse(readOutputFile(`${bundle}.map`)).sources
  const violations = findSourceViolations(sources)
  const assetPaths = [...new Set(assets.map((asset) => asset.path))]
  console.log(
    `${platform}: ${formatTotalSize([bundle])} bundle of ${sources.length} modules, ` +
      `${formatTotalSize(assetPaths)} in ${assetPaths.length} assets`
  )
  for (const violation of violations) console.error(`${platform}: ${violation}`)
  if (violations.length > 0) process.exitCode = 1
  else console.log(`${platform}: no module from dev/ or test/`)
}

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8')
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = relativePaths
    .map((relativePath) => statSync(path.join(outputDirectory, relativePath)).size)
    .reduce((total, size) => total + size, 0)
  return `${(byteCount / 1e6).toFixed(2)} MB`
}
