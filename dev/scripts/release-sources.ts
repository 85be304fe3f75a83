const RELEASE_ENTRY_PATH = '/mobile/index.ts'
const EXCLUDED_DIRECTORY_PATTERN = /\/(?:dev|e2e|test)\//
const THIRD_PARTY_PATTERN = /\/node_modules\/(?!@sayso\/)/

/** `sources` are the paths in a bundle's source map, relative to the repository root. */
export function findSourceViolations(sources: string[]): string[] {
  // Without this guard, a change in the path format would make the check pass on any bundle.
  if (!sources.includes(RELEASE_ENTRY_PATH)) return [`the source map lacks ${RELEASE_ENTRY_PATH}`]
  return sources
    .filter(
      (source) => !THIRD_PARTY_PATTERN.test(source) && EXCLUDED_DIRECTORY_PATTERN.test(source)
    )
    .map((source) => `the bundle contains ${source}`)
}
