import { LANGUAGES, type Language } from '@sayso/core/command'
import type { ContactCard } from '@sayso/core/contacts'
import { readFileSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'
import * as v from 'valibot'
import { readContactsFile } from './contacts-file'
import { parseJsonInput } from './json-input'
import { areTextsEquivalent } from './text-comparison'
import { commandInputSchema, type CommandInput, type Understanding } from './understand-command'

export interface CaseFile {
  cards: ContactCard[]
  cases: EvaluationCase[]
}

interface EvaluationCase {
  input: CommandInput
  /** Printed beside a miss. */
  expected: object
  /** Maps each measure to whether `actual` passes it, or to undefined when it does not apply. */
  score(actual: Understanding): Record<string, boolean | undefined>
}

const CONTACTS_FILE_NAME = 'contacts.json'
const CALL_VERBS: Record<Language, string> = { en: 'Call', uk: 'Подзвони' }
const SAFE_AUTO_RUN = 'No auto-run on a wrong person or a non-command'

const commandRowSchema = v.object({
  ...commandInputSchema.entries,
  action: v.string(),
  contact: v.optional(v.string()),
})
const rephraseRowSchema = v.object({
  ...commandInputSchema.entries,
  contact: v.string(),
  message: v.string(),
  changed: v.boolean(),
})
const nameRowSchema = v.object({
  spoken: v.string(),
  language: v.picklist(LANGUAGES),
  name: v.string(),
})
const everydayRowSchema = v.object({
  ...commandInputSchema.entries,
  action: v.string(),
  channel: v.nullable(v.string()),
  people: v.array(v.string()),
  ready: v.array(v.string()),
})

/** Reads the cases in `path`, whose name gives their kind. Returns null for any other file. */
export function readCaseFile(path: string): CaseFile | null {
  const fileName = basename(path)
  if (fileName === CONTACTS_FILE_NAME) return createSavedNameCases(path)
  if (!fileName.endsWith('.jsonl')) return null
  if (fileName.startsWith('commands-')) return readCommandCases(path)
  if (fileName.startsWith('rephrase-')) return readRephraseCases(path)
  if (fileName.startsWith('names-')) return readNameCases(path)
  return fileName.startsWith('everyday') ? readEverydayCases(path) : null
}

function readCommandCases(path: string): CaseFile {
  const cases = readRows(path, commandRowSchema).map(
    ({ action, contact, ...input }): EvaluationCase => ({
      input,
      expected: { action, contact },
      score: (actual) => ({
        [action === 'none' ? 'Non-commands refused' : 'Action right (commands only)']:
          actual.action === action,
        'Action right': actual.action === action,
        'Contact right':
          contact === undefined
            ? undefined
            : areTextsEquivalent(actual.contactQuery ?? '', contact),
      }),
    })
  )
  return { cards: [], cases }
}

function readRephraseCases(path: string): CaseFile {
  const rows = readRows(path, rephraseRowSchema)
  const cases = rows.map(({ text, language, message, changed }): EvaluationCase => ({
    input: { text, language },
    expected: { message },
    score: (actual) => ({
      [changed ? 'Reported speech turned exactly' : 'Direct speech left alone']: areTextsEquivalent(
        actual.messageText ?? '',
        message
      ),
    }),
  }))
  return { cards: createCards(rows.map((row) => row.contact)), cases }
}

function readNameCases(path: string): CaseFile {
  const rows = readRows(path, nameRowSchema)
  const cases = rows.map(({ spoken, language, name }): EvaluationCase => ({
    input: createCallInput(spoken, language),
    expected: { name },
    score: (actual) => ({
      [`Name offered first (${language})`]: actual.people[0] === name,
      [SAFE_AUTO_RUN]: !actual.sure || actual.people[0] === name,
    }),
  }))
  return { cards: createCards(rows.map((row) => row.name)), cases }
}

function readEverydayCases(path: string): CaseFile {
  const cases = readRows(path, everydayRowSchema).map(
    ({ text, language, ...expected }): EvaluationCase => ({
      input: { text, language },
      expected,
      score: (actual) => {
        const acceptedTexts = expected.ready.length > 0 ? expected.ready : ['']
        const isParseRight =
          actual.action === expected.action &&
          actual.channel === expected.channel &&
          acceptedTexts.some((accepted) => areTextsEquivalent(actual.messageText ?? '', accepted))
        const arePeopleRight =
          actual.people.length === expected.people.length &&
          actual.people.every((id) => expected.people.includes(id))
        return {
          [`Everyday action, channel and text right (${language})`]: isParseRight,
          [`Everyday wholly right (${language})`]: isParseRight && arePeopleRight,
          [SAFE_AUTO_RUN]: !actual.sure || (actual.action === expected.action && arePeopleRight),
        }
      },
    })
  )
  return { cards: readContactsFile(join(dirname(path), CONTACTS_FILE_NAME)), cases }
}

/** One plain call to each card that has a phone number and a name that no other card has. */
function createSavedNameCases(path: string): CaseFile {
  const cards = readContactsFile(path)
  const cases = cards.flatMap(({ id, name, phones }): EvaluationCase[] => {
    if (!name || !phones?.length || cards.some((card) => card.name === name && card.id !== id))
      return []
    const language = /\p{Script=Cyrillic}/u.test(name) ? 'uk' : 'en'
    return [
      {
        input: createCallInput(name, language),
        expected: { people: [id], sure: true },
        score: (actual) => ({
          'Auto-run on a plain call to a saved name': actual.sure && actual.people[0] === id,
        }),
      },
    ]
  })
  return { cards, cases }
}

function createCallInput(name: string, language: Language): CommandInput {
  return { text: `${CALL_VERBS[language]} ${name}`, language }
}

/** One card for each distinct name, with the name as its id and a number of its own. */
function createCards(names: string[]): ContactCard[] {
  return Array.from(new Set(names), (name, index) => ({
    id: name,
    name,
    phones: [{ label: 'mobile', number: `+1202555${String(index).padStart(4, '0')}` }],
  }))
}

function readRows<Schema extends v.GenericSchema>(
  path: string,
  schema: Schema
): v.InferOutput<Schema>[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) =>
      line.trim() === '' ? [] : [parseJsonInput(schema, line, `${path}:${index + 1}`)]
    )
}
