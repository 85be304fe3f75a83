import { createWordSet } from '../tokens.ts'
import {
  buildPluralImperative,
  buildSecondPerson,
  conjugateSuffixedVerb,
  listForms,
  listParadigms,
  listPrefixedParadigms,
  type Paradigm,
  type VerbForm,
} from './conjugation.ts'

interface Verb {
  form: VerbForm
  prefix: string
  paradigm: Paradigm
  /** "ся", "сь" or an empty string. */
  reflexiveSuffix: string
}

const MAX_VERB_LENGTH = 30
const PREFIXES =
  /^(?:ви|віді?|до|за|зі|наді?|на|недо|обі?|перед?|піді?|по|пред|при|про|розі?|[ув]ві|[вузо]|с(?=п|$)){0,2}'?$/
const UNPREFIXABLE_VERBS = createWordSet('піти стерти іти')
const SUFFIXED_VERB = /^(.{2,}[ую])(вати|вав|вал[аои]|є|єш|ємо|єте|ю|ють|й|йте)$/
const NUMERAL = /(?:п'|дев'|дес|дц)ять$/
/** Words of other classes that are spelled like a verb form and are the more common reading. */
const HOMOGRAPHS = createWordSet(`
  вдало вздовж видів вистав витік витяг відлив відомий відрив відтік віти водій вплив вправ
  впродовж вусів держав діла діло діти довший доросла досконала досконало завжди заводів замала
  замало замів запити заповіти застав злив зошити зрив зрозуміло карати коли крила крило мастила
  мати мер мети мила мило мов нагрів надій надію назавжди напоїв нарив настроїв ніс оберіг обіг
  обігрів обідів обрив обсяг оглядів одяг олив оправ охоче пекло перебіг переводів переглядів
  переправ підрив підстав пік повз поглядів покрив покривала покривало постер потік потяг прав правила правило
  предмети привидів приводів приплив приправ пристроїв прозорий прорив проспекти простати розмір
  свою сну спірне справ стяг товариш три узвіз уздовж упродовж усне
`)

/** Endings that identify a verb form whatever its root. */
const VERB_ENDINGS: [RegExp, VerbForm][] = [
  [/.[уюая]ть(?:ся)?$/, 'thirdPlural'],
  [/..[аяуюі]є$|...[иї]ть$|ться$|тиме$/, 'thirdSingular'],
  [/(?:єш|...[еиї]ш|єте)(?:с[яь])?$/, 'secondPerson'],
  [/(?:..[аяую]ю|[еєиї]мо|тиму)$|(?:[ую]|мо)с[яь]$/, 'firstPerson'],
  [/вся$|...[иая]в$|оїв$|нув$/, 'pastMasculine'],
  [/лас[яь]$|...[иая]ла$|нула$/, 'pastFeminine'],
  [/лис[яь]$|...(?:или|ували|нули)$/, 'pastPlural'],
  [/тис[яь]$|....ити$|нути$/, 'infinitive'],
]

const FORMS = indexForms(listParadigms())
const PREFIXED_FORMS = new Map([...FORMS, ...indexForms(listPrefixedParadigms())])
const SUFFIXED_VERB_FORMS = new Map(listForms(conjugateSuffixedVerb('')))

/** Analyzes `key` as prefixes and a listed root, or as a verb in -увати. Null for any other word. */
export function analyzeVerb(key: string): Verb | null {
  if (key.length > MAX_VERB_LENGTH || HOMOGRAPHS.has(key)) return null
  const { word, reflexiveSuffix } = splitReflexive(key)
  // The longest root wins: "вирішити" is ви-рішити, not вирі-шити.
  for (let rootStart = 0; rootStart < word.length - 1; rootStart += 1) {
    const entry = (rootStart > 0 ? PREFIXED_FORMS : FORMS).get(word.slice(rootStart))
    const prefix = word.slice(0, rootStart)
    if (entry && canAttachPrefix(prefix, entry.paradigm)) {
      return { ...entry, prefix, reflexiveSuffix }
    }
  }
  const [, stem, ending = ''] = SUFFIXED_VERB.exec(word) ?? []
  const form = SUFFIXED_VERB_FORMS.get(ending)
  return stem && form
    ? { form, paradigm: conjugateSuffixedVerb(stem), prefix: '', reflexiveSuffix }
    : null
}

/** Returns the verb form of `key`, by its root or else by its ending. Null when it is no verb. */
export function getVerbForm(key: string): VerbForm | null {
  if (HOMOGRAPHS.has(key) || NUMERAL.test(key) || key.length > MAX_VERB_LENGTH) return null
  return analyzeVerb(key)?.form ?? VERB_ENDINGS.find(([ending]) => ending.test(key))?.[1] ?? null
}

/** Returns the imperative of `verb`, or null when it has none. */
export function getImperative(verb: Verb, isPlural: boolean): string | null {
  const { imperative } = verb.paradigm
  if (imperative === null) return null
  const word = verb.prefix + (isPlural ? buildPluralImperative(imperative) : imperative)
  if (!verb.reflexiveSuffix) return word
  return word + (/[ие]$/.test(word) ? verb.reflexiveSuffix : 'ся')
}

/** Converts a verb in the third person to the second. The singular needs no listed root. */
export function getSecondPerson(key: string, isPlural: boolean): string {
  const verb = analyzeVerb(key)
  if (!verb && getVerbForm(key) !== 'thirdSingular') return key
  const { word, reflexiveSuffix } = splitReflexive(key)
  const thirdSingular = verb ? verb.prefix + verb.paradigm.thirdSingular : word
  return buildSecondPerson(thirdSingular, isPlural) + reflexiveSuffix
}

/** Converts any verb in the past singular to the plural. */
export function getPastPlural(key: string): string {
  const verb = analyzeVerb(key)
  if (!verb) return key.replace(/(?:в|ла)(ся|сь)?$/, 'ли$1')
  return `${verb.prefix}${verb.paradigm.pastFeminine.slice(0, -1)}и${verb.reflexiveSuffix}`
}

/** Maps each form to its paradigm. Where two paradigms share a form, the earlier one has it. */
function indexForms(paradigms: Paradigm[]): Map<string, Pick<Verb, 'form' | 'paradigm'>> {
  const entries = paradigms.flatMap((paradigm) =>
    listForms(paradigm).map(([word, form]) => [word, { form, paradigm }] as const)
  )
  return new Map(entries.reverse())
}

function splitReflexive(key: string): { word: string; reflexiveSuffix: string } {
  if (!/с[яь]$/.test(key)) return { word: key, reflexiveSuffix: '' }
  return { word: key.slice(0, -2).replace(/([еє])ть$/, '$1'), reflexiveSuffix: key.slice(-2) }
}

function canAttachPrefix(prefix: string, { infinitive, thirdSingular }: Paradigm): boolean {
  if (prefix === '') return true
  if (UNPREFIXABLE_VERBS.has(infinitive) || !PREFIXES.test(prefix)) return false
  // The і of a prefix drops when the root gains a vowel (увібрати, вбере), so those verbs are listed.
  if (prefix.endsWith('і')) {
    return infinitive.charAt(1) === thirdSingular.charAt(1) || infinitive === 'йти'
  }
  return !prefix.endsWith('с') || 'кптфх'.includes(infinitive.charAt(0))
}
