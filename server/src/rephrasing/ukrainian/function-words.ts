import { createWordSet } from '../tokens.ts'

export type Case = 'nominative' | 'accusative' | 'genitive' | 'dative' | 'locative' | 'instrumental'

export const COORDINATORS = createWordSet('і й та а але або чи потім тоді')
export const QUESTION_WORDS = createWordSet(`
  чи що шо хто кого кому ким чим чого чому де куди звідки коли як скільки навіщо нащо доки
  який яка яке які яку якого якої якому якій яким якою яких котра котрій котру котрої чий чия чиї
`)
/** They introduce a request whose verb is in the past tense. */
export const PURPOSE_MARKERS = createWordSet('щоб щоби шоб аби')
/** They introduce a request whose verb is in the third person. */
export const JUSSIVE_MARKERS = createWordSet('хай нехай')
export const SPEAKER_PRONOUNS = createWordSet('я ми мені нам')
/** The predicates of clauses that have no subject. */
export const PREDICATIVES = createWordSet('треба потрібно можна варто слід пора нема немає шкода')
export const NOMINATIVE_PRONOUNS = createWordSet('я ми ти ви він вона воно вони хтось ніхто')

const SUBORDINATORS = createWordSet('бо якщо якби поки хоча адже щойно оскільки ніби то')
/** Adverbs, particles and oblique pronouns, which the rules for noun endings would misread. */
const INVARIABLE_WORDS = createWordSet(`
  не ні так же ж би б вже уже ще теж також тільки лише лиш навіть саме просто точно дуже трохи трошки
  надто занадто зовсім майже досить багато мало більше менше краще швидше раніше пізніше довго
  сьогодні завтра післязавтра вчора учора позавчора зараз щас тепер скоро незабаром згодом давно
  рано пізно зранку вранці уранці ранком вдень удень ввечері увечері вечором вночі уночі щодня щоранку
  щовечора завжди назавжди ніколи іноді інколи часто знову знов одразу відразу зразу негайно терміново
  вчасно нарешті спочатку спершу колись десь кудись якось щось чогось нічого нікому нікого нікуди ніде
  тут там сюди туди звідси звідти вдома удома дома додому поруч поряд внизу унизу вниз нагорі нагору
  надворі назад вперед далі далеко близько всередині разом окремо заодно пішки обов'язково будь ласка
  будь-ласка мабуть може можливо напевно напевне звісно звичайно справді дійсно взагалі все всі усе усі
  це треба потрібно можна слід варто пора час нема немає є шкода сильно швидко повільно добре погано
  гарно тихо голосно обережно уважно спокійно тепло тепліше щиро міцно шалено безмежно нормально легко
  важко радо дарма випадково чомусь досі якраз таки хоч ось от ну головне мене мені мною нас нам нами
  себе собі собою їх їм них ними привіт спасибі ані якнайшвидше особисто заздалегідь найкраще найбільше страшенно
  здається виявляється значить досить
`)

const PREPOSITION_CASES = new Map<string, Case[]>([
  ...listEntries(
    'без біля від для до після проти навпроти замість коло крім окрім серед щодо заради з-за з-під протягом стосовно',
    ['genitive']
  ),
  ...listEntries('про через крізь повз', ['accusative']),
  ...listEntries('на по при о об', ['locative', 'accusative']),
  ...listEntries('в у', ['locative', 'accusative', 'genitive']),
  ...listEntries('з із зі', ['genitive', 'instrumental']),
  ...listEntries('за під над перед між понад', ['instrumental', 'accusative']),
])

/** Returns the cases that the preposition `key` governs, the likeliest first. Null for other words. */
export function getGovernedCases(key: string): readonly Case[] | null {
  return PREPOSITION_CASES.get(key) ?? null
}

export function isPreposition(key: string): boolean {
  return PREPOSITION_CASES.has(key)
}

export function isInvariableWord(key: string): boolean {
  return INVARIABLE_WORDS.has(key)
}

export function isRequestMarker(key: string): boolean {
  return PURPOSE_MARKERS.has(key) || JUSSIVE_MARKERS.has(key)
}

export function isClauseOpener(key: string): boolean {
  return SUBORDINATORS.has(key) || (QUESTION_WORDS.has(key) && key !== 'чи') || isRequestMarker(key)
}

export function isFunctionWord(key: string): boolean {
  return (
    isInvariableWord(key) ||
    isPreposition(key) ||
    isClauseOpener(key) ||
    COORDINATORS.has(key) ||
    NOMINATIVE_PRONOUNS.has(key)
  )
}

function listEntries(prepositions: string, cases: Case[]): [string, Case[]][] {
  return prepositions.split(' ').map((preposition) => [preposition, cases])
}
