import { expect, it } from 'vitest'
import { parseCommand } from '../../../src/grammar/index.ts'

const parse = (transcript: string) => parseCommand(transcript, 'en')

it.each([
  "Please don't call Dad",
  'do not call anybody',
  "I don't want to call Mom",
  'No need to call Mom',
  'never call Gus',
  "Call Mom, actually don't",
  'call mom never mind',
  'Call Dad. Stop.',
  'Call Dad no',
  'Call Dad, wait, not yet',
  "call mom no don't call mom",
  "Text Tess I'm outside no wait cancel that",
  "call Mom I don't think so",
  'Call Mom. Actually, no.',
  'Call Mom, or maybe not',
  'Call Mom oh no wrong person',
  'give Mom a call never mind',
  "Call 911 no don't",
])('rejects the negated or cancelled %j', (transcript) => {
  expect(parse(transcript)).toBeNull()
})

it.each([
  'I called Mom yesterday',
  "I'll call Mom later",
  'Should I call Mom',
  'call it a day',
  'call off the meeting',
  'Call me a cab',
  'Phone battery is low',
  'WhatsApp keeps crashing',
  'Signal is terrible here',
  'message from Tess',
  'How do I text Tess',
  'tell a joke',
  'send fifty dollars to Tess',
  'Send Tess twenty bucks',
  'Let it go',
  'Let the dog out',
  'get directions to the airport',
  'Call',
  "what's up",
  'write a poem about cats',
  'answer the phone',
  'ask me anything',
  'say something funny',
  'make a note that rent is due',
  'open messages',
  'open my email',
  'open the last message from Oscar',
  'i need a ring for my wife',
  'do the dishes',
  'speak to me in french',
  'say that again',
  'text size bigger',
  'write down my shopping list',
  'talk to you later',
  'give me a call',
  'let me know',
  'send my location to Oscar',
  'email address for Oscar',
  'phone number for the bank',
  'mail the package',
])('rejects %j', (transcript) => {
  expect(parse(transcript)).toBeNull()
})
