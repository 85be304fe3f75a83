import { withDangerousMod, type ConfigPlugin, type ModPlatform } from 'expo/config-plugins'
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'

/** File contents by path. */
export type GeneratedFiles = Record<string, string | Uint8Array>

interface GeneratedFilesOptions {
  platform: ModPlatform
  /** Relative to the project root. */
  directory: string
  /** Called only by prebuild, not whenever the config is read. */
  buildFiles(): GeneratedFiles
}

export const withGeneratedFiles: ConfigPlugin<GeneratedFilesOptions> = (
  config,
  { platform, directory, buildFiles }
) =>
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      for (const [relativePath, contents] of Object.entries(buildFiles())) {
        const filePath = path.join(modConfig.modRequest.projectRoot, directory, relativePath)
        mkdirSync(path.dirname(filePath), { recursive: true })
        writeFileSync(filePath, contents)
      }
      return modConfig
    },
  ])
