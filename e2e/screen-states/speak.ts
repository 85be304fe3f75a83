import { expect } from '@playwright/test'
import { buildDraftRecord } from '../../dev/bench/support/dictation'
import { createUsage } from '../support/records'

const LONG_PHRASES = {
  en: 'Tell Anna that I’m leaving work now. I’ll pick her up at seven by the',
  uk: 'Скажи Анні, що я вже виходжу з роботи. Заберу її о сьомій біля',
}
const NON_COMMANDS = { en: 'What’s the weather like', uk: 'Яка сьогодні погода' }

const buildDraft = (language) => buildDraftRecord(LONG_PHRASES[language], language)

async function speakNonCommand({ app, page, t, language }) {
  await app.speak(NON_COMMANDS[language])
  await expect(page.getByText(t('speak.captions.not-a-command.title'))).toBeVisible()
}

const recognizerErrorStates = [
  'network',
  'microphone-unavailable',
  'language-unavailable',
  'service-unavailable',
  'failed',
].map((behavior) => ({
  name: `speak-error-${behavior}`,
  launch: { controls: { recognizer: { behavior } } },
  async open({ app, page, t }) {
    await app.orb.click()
    await expect(page.getByText(t(`speak.captions.${behavior}.title`))).toBeVisible()
  },
}))

const speechPermissionStates = ['microphone-denied', 'speech-denied', 'restricted'].map(
  (permission) => ({
    name: `permission-${permission}`,
    launch: { controls: { recognizer: { permission } } },
  })
)

export const speakStates = [
  { name: 'speak-idle' },
  {
    name: 'speak-listening',
    launch: (language) => ({
      controls: { recognizer: { phrase: LONG_PHRASES[language], wordIntervalMs: 60 } },
    }),
    async open({ app, language }) {
      await app.orb.click()
      // The rest is still being spoken, so the rays show a speaking volume.
      await app.waitForTranscript(LONG_PHRASES[language].slice(0, 44))
    },
  },
  {
    name: 'speak-held',
    async open({ app, page, t }) {
      await app.orb.hover()
      await page.mouse.down()
      await expect(page.getByText(t('speak.captions.held.hint'))).toBeVisible()
    },
  },
  {
    name: 'speak-processing',
    async open({ app, page, t }) {
      await page.route('**/parse', () => {})
      await app.speak(t('speak.examples.tell'))
      await expect(page.getByText(t('speak.captions.processing.title'))).toBeVisible()
    },
  },
  { name: 'speak-error-not-a-command', open: speakNonCommand },
  ...recognizerErrorStates,
  {
    name: 'speak-typing',
    async open(context) {
      await speakNonCommand(context)
      await context.app.getButton(context.t('speak.typeInstead')).click()
      await expect(context.page.getByRole('textbox')).toBeVisible()
    },
  },
  {
    name: 'speak-restore-banner',
    launch: (language) => ({ records: { draft: buildDraft(language) } }),
  },
  {
    name: 'speak-restore-banner-at-limit',
    launch: (language) => ({
      records: { draft: buildDraft(language), usage: createUsage(3) },
    }),
  },
  {
    name: 'speak-restored',
    launch: (language) => ({ records: { draft: buildDraft(language) } }),
    async open({ app, t }) {
      await app.getButton(t('speak.restore.restore')).click()
      await expect(app.getButton(t('speak.continue'))).toBeVisible()
    },
  },
  ...speechPermissionStates,
  {
    name: 'permission-contacts',
    launch: { path: '/permission', controls: { contacts: { permission: 'denied' } } },
  },
]
