import { expect } from '@playwright/test'
import { createHistoryRecords } from '../support/records'

const TELL_ANNA = { en: 'Tell Anna that I love her', uk: 'Скажи Анні, що я її люблю' }
const CALL_MOM = { en: 'Call Mom', uk: 'Подзвони мамі' }

const textAnnaOn = (app) => ({
  en: `Text Anna on ${app} that I’m late`,
  uk: `Напиши Анні у ${app}, що я запізнююсь`,
})

/** Speaks the phrase of the current language, and waits for the text with the key `textKey`. */
function defineState(name, phrases, textKey, { launch, values, interact } = {}) {
  return {
    name: `confirm-${name}`,
    launch,
    async open(context) {
      const { app, page, t, language } = context
      await app.speak(phrases[language])
      await interact?.(context)
      await expect(page.getByText(t(textKey, values), { exact: true })).toBeVisible()
    },
  }
}

export const confirmStates = [
  defineState('message', TELL_ANNA, 'confirm.message.useExact'),
  {
    name: 'confirm-basic-parsing',
    async open({ app, page, t, language }) {
      await page.route('**/parse', (route) => route.abort())
      await app.speak(textAnnaOn('Viber')[language])
      await expect(page.getByText(t('confirm.basicParsing'))).toBeVisible()
    },
  },
  defineState(
    'message-empty',
    { en: 'Text Dad', uk: 'Напиши Ользі' },
    'confirm.problem.empty-text'
  ),
  defineState('message-too-long', TELL_ANNA, 'confirm.problem.text-too-long', {
    values: { limit: 2_000 },
    interact: ({ page, language }) =>
      page.getByRole('textbox').fill(`${TELL_ANNA[language]}. `.repeat(80)),
  }),
  defineState('message-copied', textAnnaOn('Signal'), 'confirm.remainingStep.paste', {
    values: { app: 'Signal' },
  }),
  defineState('not-installed', textAnnaOn('WhatsApp'), 'confirm.switchTo.messages', {
    launch: { controls: { links: { missingScheme: 'whatsapp' } } },
  }),
  defineState('handoff-failed', textAnnaOn('Telegram'), 'confirm.problem.open-failed', {
    launch: { controls: { links: { openResult: 'fails' } } },
    values: { app: 'Telegram' },
    interact: ({ app, t }) => app.getButton(t('confirm.accept.telegram')).click(),
  }),
  // The call prompt is declined, so Confirm stays open after the countdown.
  defineState('countdown', CALL_MOM, 'confirm.recipient.change', {
    launch: { settings: { autoRun: true }, controls: { links: { openResult: 'fails' } } },
  }),
  defineState(
    'facetime-on-android',
    { en: 'FaceTime Anna', uk: 'Подзвони Анні по FaceTime' },
    'confirm.problem.facetime-unavailable',
    { launch: { controls: { links: { platform: 'android' } } } }
  ),
  defineState(
    'messenger-call',
    { en: 'Call Mom on Viber', uk: 'Подзвони мамі у Viber' },
    'confirm.switchTo.phone'
  ),
  defineState('no-number', { en: 'Call Priya', uk: 'Подзвони Priya' }, 'confirm.typeTarget.phone'),
  defineState('chooser', { en: 'Call John', uk: 'Подзвони John' }, 'confirm.chooser.someoneElse'),
  defineState(
    'relation',
    { en: 'Call my sister', uk: 'Подзвони сестрі' },
    'confirm.chooser.someoneElse'
  ),
  defineState('no-match-limited', TELL_ANNA, 'confirm.access.limited', {
    launch: { controls: { contacts: { permission: 'limited' } } },
  }),
  defineState('contacts-denied', CALL_MOM, 'confirm.access.denied', {
    launch: { controls: { contacts: { permission: 'denied' } } },
  }),
  defineState('contacts-failed', TELL_ANNA, 'confirm.access.failed', {
    launch: { controls: { contacts: { readResult: 'fails' } } },
  }),
  {
    name: 'confirm-stale-number',
    launch: () => ({ records: createHistoryRecords([{ target: '+1 415 555 0199' }]) }),
    async open({ app, page, t }) {
      await app.selectTab(t('common.tabs.history'))
      await page.getByRole('button', { name: 'Call Mom' }).click()
      const warning = t('confirm.recipient.staleTarget', { name: 'Mom', target: '(415) 555-0199' })
      await expect(page.getByText(warning)).toBeVisible()
    },
  },
]
