import { expect } from '@playwright/test'

const buildLaunchOptions = (billing) => ({
  path: '/plans',
  controls: { billing: { delayMs: 0, ...billing } },
})

const purchaseStates = [
  ['purchased', 'plans.success.done'],
  ['pending', 'plans.purchasePending'],
  ['failed', 'plans.purchaseFailed'],
].map(([purchaseStatus, expectedKey]) => ({
  name: `plans-${purchaseStatus}`,
  launch: buildLaunchOptions({ purchaseStatus }),
  async open({ app, page, t }) {
    await app.getButton(t('plans.purchase', { tier: 'Medium' })).click()
    await expect(page.getByText(t(expectedKey))).toBeVisible()
  },
}))

export const plansStates = [
  { name: 'plans-free', launch: buildLaunchOptions() },
  { name: 'plans-medium', launch: buildLaunchOptions({ tier: 'medium' }) },
  { name: 'plans-loading', launch: buildLaunchOptions({ delayMs: 20_000 }) },
  { name: 'plans-store-unreachable', launch: buildLaunchOptions({ connection: 'unreachable' }) },
  {
    name: 'plans-without-adapters',
    launch: {
      path: '/plans',
      controls: { billing: { adapter: 'absent' }, ads: { adapter: 'absent' } },
    },
  },
  ...purchaseStates,
]
