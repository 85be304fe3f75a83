import { createInterface } from 'node:readline'
import { parseArgs } from 'node:util'
import { readContactsFile } from './contacts-file'
import { parseJsonInput } from './json-input'
import { runCli } from './run-cli'
import { commandInputSchema, createPhoneContext, understandCommand } from './understand-command'

runCli(printUnderstandings)

/** Prints one JSON line for each `{"text", "language"}` line of stdin. */
async function printUnderstandings(): Promise<void> {
  const { contacts, basic, platform } = parseArgs({
    options: {
      contacts: { type: 'string' },
      basic: { type: 'boolean', default: false },
      platform: { type: 'string', default: 'ios' },
    },
  }).values
  if (platform !== 'ios' && platform !== 'android') {
    throw new Error(`--platform must be "ios" or "android", received "${platform}"`)
  }
  const cards = contacts === undefined ? [] : readContactsFile(contacts)
  const context = createPhoneContext(cards, platform)

  let lineNumber = 0
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++
    if (line.trim() === '') continue
    const input = parseJsonInput(commandInputSchema, line, `stdin:${lineNumber}`)
    console.log(JSON.stringify(await understandCommand(input, context, { isBasic: basic })))
  }
}
