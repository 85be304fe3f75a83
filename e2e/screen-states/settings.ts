import { expect } from '@playwright/test'
import { createHistoryRecords } from '../support/records'

const launch = { path: '/settings', records: createHistoryRecords([{}, {}]) }

export const settingsStates = [
  { name: 'settings-default', launch },
  {
    name: 'settings-nothing-to-restore',
    launch: { path: '/settings', settings: { autoRun: true } },
    async open({ app, page, t }) {
      await app.getButton(t('plans.restore')).click()
      await expect(page.getByText(t('notices.nothingToRestore'))).toBeVisible()
    },
  },
  {
    name: 'settings-clear-history',
    launch,
    async open({ app, page, t }) {
      await app.getButton(t('settings.clearHistory.label')).click()
      await expect(page.getByRole('alertdialog')).toBeVisible()
    },
  },
]
