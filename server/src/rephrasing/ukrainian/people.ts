import type { Gender } from '../coreference.ts'
import { createWordSet, tokenizeBody } from '../tokens.ts'
import type { Recipient, RephraseInput } from '../types.ts'
import { lookUpNoun } from './nouns.ts'

const MASCULINE_PATRONYMIC = /(?:ович|йович|ілліч)(?:а|у|еві|ем)?$/
const FEMININE_PATRONYMIC = /[ії]вн(?:а|и|і|у|ою)$/
const TITLES = createWordSet('пан пана пану панові паном пані')
const PLURAL_RECIPIENTS = createWordSet('батькам батьків дітям дітей сусідам сусідів друзям друзів')
/** Terms of endearment are neuter or fixed in gender, whoever they denote. */
const ENDEARMENT = /^(?:сонечк|сонц|котик|зайчик|зайк|зайц|кицюн|серденьк|коханн)/

/** Derives the recipient's gender and form of address from the inflected `contactQuery`. */
export function describeRecipient({ contactQuery, body }: RephraseInput): Recipient {
  const keys = tokenizeBody(contactQuery).map((token) => token.key)
  if (keys.some((key) => PLURAL_RECIPIENTS.has(key))) return { gender: 'plural', isPlural: true }
  if (keys.some((key) => FEMININE_PATRONYMIC.test(key))) {
    return { gender: 'feminine', isPlural: true }
  }
  const name = keys.find((key) => !TITLES.has(key)) ?? ''
  const gender = getNameGender(name, body.verbClass === 'ask')
  // -ович is also a surname of either gender.
  const hasPatronymic = gender !== 'feminine' && keys.some((key) => MASCULINE_PATRONYMIC.test(key))
  return { gender, isPlural: hasPatronymic || keys.some((key) => TITLES.has(key)) }
}

function getNameGender(name: string, followsAskVerb: boolean): Gender | null {
  if (ENDEARMENT.test(name)) return null
  const readings = lookUpNoun(name).filter((reading) => reading.isAnimate)
  const isMasculine = readings.some((reading) => reading.nounClass === 'masculine')
  const isFeminine = readings.some((reading) => reading.nounClass === 'feminine')
  if (isFeminine) return isMasculine ? null : 'feminine'
  // After "скажи" a name in -у is a masculine dative. After "спитай" it is a feminine accusative,
  // unless the command was "напиши Богдану і спитай".
  if (/[ую]$/.test(name) && followsAskVerb) return isMasculine ? null : 'feminine'
  if (isMasculine || /(?:[ую]|[оеє]ві|ого)$/.test(name)) return 'masculine'
  return /(?:[иії]|ій)$/.test(name) ? 'feminine' : null
}
