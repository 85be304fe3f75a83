import AxeBuilder from '@axe-core/playwright'

/** One line per axe violation on the current page. */
export async function listAccessibilityViolations(page) {
  // Legacy mode skips the extra blank page that axe needs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
  )
}
