import { expect } from '@playwright/test'
import { createHistoryRecords } from '../support/records'

const HOUR_MS = 60 * 60 * 1000

const COMMANDS = [
  { ageHours: 0.1, action: 'message', channel: 'whatsapp' },
  { ageHours: 2.3, action: 'call', channel: 'phone' },
  { ageHours: 5.8, action: 'message', channel: 'telegram' },
  { ageHours: 24, action: 'facetime', channel: 'facetime' },
  { ageHours: 27.4, action: 'message', channel: 'mail' },
  { ageHours: 96.7, action: 'call', channel: 'phone' },
]

const NAMES_AND_PHRASES = {
  en: [
    ['Anna', 'Tell Anna on WhatsApp that I love her'],
    ['Mom', 'Call Mom on her mobile'],
    ['Mike', 'Ask Mike if he can come on Friday'],
    ['Dad', 'FaceTime Dad'],
    [
      'Dr. Patel',
      'Email Dr. Patel that I need to move my visit to next week, any morning but Tuesday, and that I’m sorry',
    ],
    ['Riverside Veterinary Clinic (emergencies)', 'Call the vet'],
  ],
  uk: [
    ['Анна', 'Скажи Анні у WhatsApp, що я її люблю'],
    ['Мама', 'Подзвони мамі на мобільний'],
    ['Михайло', 'Запитай Михайла, чи зможе він прийти в п’ятницю'],
    ['Тато', 'Подзвони татові по FaceTime'],
    [
      'Лікарка Ґалаґан',
      'Напиши листа лікарці, що мені треба перенести візит на наступний тиждень, на будь-який ранок',
    ],
    ['Ветеринарна клініка на Набережній (цілодобово)', 'Набери ветклініку'],
  ],
}

function buildLaunchOptions(language) {
  const entries = COMMANDS.map(({ ageHours, ...command }, index) => {
    const [contactName, spokenText] = NAMES_AND_PHRASES[language][index]
    const createdAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString()
    return { ...command, contactName, spokenText, createdAt }
  })
  return { path: '/history', records: createHistoryRecords(entries) }
}

export const historyStates = [
  { name: 'history-empty', launch: { path: '/history' } },
  { name: 'history-list', launch: buildLaunchOptions },
  {
    name: 'history-editing-with-undo',
    launch: buildLaunchOptions,
    async open({ app, page, t }) {
      await app.getButton(t('history.edit')).click()
      await page
        .getByRole('button', { name: t('history.delete') })
        .first()
        .click()
      await expect(page.getByText(t('history.deleted'))).toBeVisible()
    },
  },
]
