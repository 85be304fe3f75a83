import { expect } from '@playwright/test'
import { createUsage } from '../support/records'

export const allowanceStates = [
  { name: 'allowance-exhausted', launch: () => ({ records: { usage: createUsage(3) } }) },
  {
    name: 'allowance-rewards-exhausted',
    launch: () => ({ records: { usage: createUsage(5, 2) } }),
  },
  {
    name: 'allowance-ad-loading',
    launch: () => ({
      records: { usage: createUsage(3) },
      controls: { ads: { availability: 'slow' } },
    }),
    open: ({ app, t }) => app.getButton(t('allowance.watchAd')).click(),
  },
  {
    name: 'allowance-ad-unavailable',
    launch: () => ({
      records: { usage: createUsage(3) },
      controls: { ads: { availability: 'unavailable' } },
    }),
    async open({ app, page, t }) {
      await app.getButton(t('allowance.watchAd')).click()
      await expect(page.getByText(t('notices.adUnavailable'))).toBeVisible()
    },
  },
  {
    name: 'allowance-unlimited',
    launch: { controls: { billing: { tier: 'master' } } },
    open: ({ page, t }) => expect(page.getByText(t('allowance.unlimited'))).toBeVisible(),
  },
]
