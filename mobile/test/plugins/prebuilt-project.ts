import { XcodeProject } from '@bacons/xcode'
import { XML } from 'expo/config-plugins'
import { execFile } from 'node:child_process'
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import plist from '@expo/plist'

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../..')
/** What a developer's own builds and settings leave in the mobile directory. */
const LOCAL_FILE_PATTERN = /^(ios|android|dist|\.env.*|\.expo|targets\/widget\/generated)$/

/** A copy of the mobile workspace in a temporary directory. Paths are relative to that copy. */
export class PrebuiltProject {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'sayso-prebuild-'))

  async runPrebuild(environment) {
    cpSync(MOBILE_DIRECTORY, this.resolvePath('.'), {
      recursive: true,
      filter: (source) => !LOCAL_FILE_PATTERN.test(path.relative(MOBILE_DIRECTORY, source)),
    })
    for (const name of ['node_modules', 'tsconfig.base.json']) {
      symlinkSync(path.join(MOBILE_DIRECTORY, '..', name), path.join(this.rootDirectory, name))
    }
    await this.runExpoTool('expo/bin/cli', ['prebuild', '--no-install'], environment)
  }

  async runExpoTool(specifier, toolArguments, environment) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [require.resolve(specifier), ...toolArguments],
      {
        cwd: this.resolvePath('.'),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
      }
    )
    return stdout
  }

  removeDirectory() {
    rmSync(this.rootDirectory, { recursive: true })
  }

  resolvePath(relativePath) {
    return path.join(this.rootDirectory, 'mobile', relativePath)
  }

  listFiles(directory, extension) {
    return readdirSync(this.resolvePath(directory), { recursive: true })
      .filter((filePath) => filePath.endsWith(extension))
      .map((filePath) => path.join(directory, filePath))
  }

  readText(relativePath) {
    return readFileSync(this.resolvePath(relativePath), 'utf8')
  }

  readPlist(relativePath) {
    return plist.parse(this.readText(relativePath))
  }

  readXml(relativePath) {
    return XML.parseXMLAsync(this.readText(relativePath))
  }

  readXcodeTargets() {
    const project = XcodeProject.open(this.resolvePath('ios/Sayso.xcodeproj/project.pbxproj'))
    return project.rootObject.props.targets
  }
}
