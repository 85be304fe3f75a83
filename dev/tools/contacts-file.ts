import type { ContactCard } from '@sayso/core/contacts'
import { readFileSync } from 'node:fs'
import * as v from 'valibot'
import { parseJsonInput } from './json-input'

const optionalString = v.optional(v.string())

const cardSchema = v.object({
  id: v.string(),
  name: optionalString,
  givenName: optionalString,
  middleName: optionalString,
  familyName: optionalString,
  nickname: optionalString,
  company: optionalString,
  jobTitle: optionalString,
  relations: v.optional(v.array(v.object({ label: v.string(), name: v.string() }))),
  phones: v.optional(v.array(v.object({ label: optionalString, number: v.string() }))),
  emails: v.optional(v.array(v.object({ label: optionalString, address: v.string() }))),
})

export function readContactsFile(path: string): ContactCard[] {
  const cards = parseJsonInput(v.array(cardSchema), readFileSync(path, 'utf8'), path)
  return cards.map(({ nickname, ...card }) => ({ ...card, nicknames: nickname ? [nickname] : [] }))
}
