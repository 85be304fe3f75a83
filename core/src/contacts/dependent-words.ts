import { isRelationWord } from './lexicon/kinship.ts'
import { isGivenName } from './lexicon/short-forms.ts'
import { listUkrainianLemmas } from './spelling/declension.ts'
import { hasCyrillic } from './spelling/normalization.ts'

/** People who are often saved under the name of the child that they work with. */
const CHILDCARE_ROLES = new Set(
  'teacher tutor coach nanny вчитель вчителька вихователька репетитор тренер няня'.split(' ')
)

/**
 * Lists the words of a card's name that mean someone else when they are spoken alone. "Jake's Mom"
 * and "Мама Олі" are not Jake, Оля or the user's mother. `words` are the words of `cardName`.
 */
export function listDependentWords(cardName: string, words: readonly string[]): string[] {
  return words.flatMap((word, wordIndex) => {
    const isRelation = isRelationWord(word)
    if (!isRelation && !CHILDCARE_ROLES.has(word)) return []
    if (words[wordIndex - 1] === 'step' || words[wordIndex + 2] === 'law') return [word]

    const owner = findOwner(cardName, words, wordIndex)
    if (!owner) return []
    return isRelation ? [owner, word] : [owner]
  })
}

function findOwner(
  cardName: string,
  words: readonly string[],
  nounIndex: number
): string | undefined {
  const previousWord = words[nounIndex - 1]
  const nextWord = words[nounIndex + 1]
  if (previousWord?.endsWith('s') && /['’]s |s['’] /i.test(cardName)) return previousWord
  if (nextWord === 'of') return words[nounIndex + 2]
  return nextWord && isGenitiveOfName(nextWord) ? nextWord : undefined
}

/** True for Олега and Олі. False for Богдана, which is also a nominative. */
function isGenitiveOfName(word: string): boolean {
  if (!hasCyrillic(word)) return false
  const isFormOfKnownName = listUkrainianLemmas(word).some(
    ({ text, cases }) => cases.includes('genitive') && isGivenName(text)
  )
  return isFormOfKnownName && (/[иії]$/.test(word) || !isGivenName(word))
}
