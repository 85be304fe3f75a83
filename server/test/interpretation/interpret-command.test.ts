import { describe, expect, it } from 'vitest'
import { interpretCommand } from '../../src/interpretation/index.ts'

describe('interpretCommand', () => {
  it.each([
    ['en', 'Tell Anna that I love her', 'I love you'],
    ['uk', 'Скажи Анні, що я її люблю', 'Я тебе люблю'],
  ])(
    'rephrases %s with the built-in rephraser by default',
    async (language, transcript, expected) => {
      const command = await interpretCommand({ transcript, language })
      expect(command.messageText).toBe(expected)
    }
  )

  it('rephrases in the language of the command, not of the request', async () => {
    const command = await interpretCommand({
      transcript: 'Скажи Анні, що я її люблю',
      language: 'en',
    })
    expect(command.messageText).toBe('Я тебе люблю')
  })

  it('returns no text for a message with no body', async () => {
    const command = await interpretCommand({ transcript: 'Text Anna', language: 'en' })
    expect(command).toMatchObject({ action: 'message', messageText: null })
  })

  it('returns null for a transcript that is not a command', async () => {
    expect(await interpretCommand({ transcript: 'What a nice day', language: 'en' })).toBeNull()
  })
})
