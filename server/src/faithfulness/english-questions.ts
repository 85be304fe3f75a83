import { AUXILIARIES, WH_WORDS } from '../rephrasing/english/function-words.ts'
import { getBaseForm } from '../rephrasing/english/lexicon.ts'
import { capitalizeWord } from '../rephrasing/tokens.ts'

const YES_NO_MARKERS = new Set(['if', 'whether'])

/** The word counts tried for a question phrase ("how many eggs") and for a subject. */
const PHRASE_LENGTHS = [1, 2, 3, 4]

/** Lists every inversion of an indirect question. The model's text selects the grammatical one. */
export function listDirectQuestions(spokenWords: string[]): string[][] {
  const words = spokenWords.at(-1) === '?' ? spokenWords : [...spokenWords, '?']
  const [firstWord = '', ...clause] = words

  if (YES_NO_MARKERS.has(firstWord)) return listInversions(clause).map(capitalizeFirstWord)
  if (!WH_WORDS.has(firstWord)) return []
  return PHRASE_LENGTHS.flatMap((length) =>
    listInversions(words.slice(length)).map((inversion) =>
      capitalizeFirstWord([...words.slice(0, length), ...inversion])
    )
  )
}

function listInversions(clause: string[]): string[][] {
  return PHRASE_LENGTHS.flatMap((subjectLength) => {
    const subject = clause.slice(0, subjectLength)
    const [verb, ...remainder] = clause.slice(subjectLength)
    if (!verb || subject.some((word) => AUXILIARIES.has(word))) return []

    const inversions = AUXILIARIES.has(verb) ? [[verb, ...subject, ...remainder]] : []
    const doForm = getDoForm(subject.join(' '), verb)
    if (doForm) inversions.push([doForm, ...subject, getBaseForm(verb), ...remainder])
    return inversions
  })
}

/** Returns the form of "do" that keeps the tense of `verb`. */
function getDoForm(subject: string, verb: string): string | null {
  // The present tense needs a pronoun: "the kids play" must not become "Does the kid play".
  if (getBaseForm(verb) === verb) return /^(?:I|you|we|they)$/.test(subject) ? 'do' : null
  if (verb.endsWith('s')) return /^(?:he|she|it)$/.test(subject) ? 'does' : null
  return verb.endsWith('ing') ? null : 'did'
}

function capitalizeFirstWord([firstWord = '', ...otherWords]: string[]): string[] {
  return [capitalizeWord(firstWord), ...otherWords]
}
