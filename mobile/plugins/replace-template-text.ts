/** Idempotent. Throws if an Expo upgrade has changed the template, instead of skipping the edit. */
export function replaceTemplateText(contents: string, search: string, replacement: string): string {
  if (contents.includes(replacement)) return contents
  if (!contents.includes(search)) {
    throw new Error(`The native template does not contain search=${JSON.stringify(search)}`)
  }
  return contents.replace(search, replacement)
}
