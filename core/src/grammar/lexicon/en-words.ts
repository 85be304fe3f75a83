import { createPhraseSet, PhraseTable } from '../phrase-table.ts'
import type { WordClasses } from './types.ts'

const SUBJECTS = `i|i'm|i'll|i've|i'd|(we|you|they)['re|'ll|'ve|'d]|(he|she|it)['s|'ll|'d]|u|there['s]|that's|this|let's`
const QUESTION_WORDS = "(what|when|where|who|how|why)['s]|which|whose|whom"
const COPULAS = "am|is|isn't|are|aren't|was|wasn't|were|weren't"
const AUXILIARIES =
  "(has|have|had|does|did|would|should|could)[n't]|will|won't|can|can't|cannot|may|might|must"
const ADVERBS = 'just|already|also|always|never|still|really|finally|only|now'
const CONNECTIVES = `about|above|across|after|against|and|around|as|at|because|before|behind|between|but|by|during|
  for|from|in|inside|into|near|of|off|on|once|or|out|outside|over|regarding|since|so|than|that|though|
  through|till|to|under|unless|until|up|via|while|with|without`
const REGULAR_VERBS = `(add|agree|answer|arrive|ask|bake|believe|book|borrow|break|bring|buy|call|cancel|care|change|
  charge|check|clean|close|come|confirm|cook|cost|drink|drive|drop|eat|email|end|enjoy|expect|feed|feel|find|
  forget|forgive|get|give|grab|hang|happen|hate|head|hear|help|hold|invite|join|keep|know|land|leave|let|like|
  listen|live|lock|look|love|make|mean|meet|message|move|need|open|order|owe|pack|pay|pick|plan|play|prefer|
  promise|put|read|remember|remind|reply|return|run|save|say|see|seem|send|set|share|show|sign|sit|sleep|sound|
  speak|start|stay|stop|suppose|swear|take|talk|tell|text|think|turn|understand|use|visit|wait|wake|walk|want|
  wear|wonder|work|write)`
const UNITS = ['zero|oh|o', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine']
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'

export const ENGLISH_WORDS: WordClasses = {
  nonRecipients: createPhraseSet(
    SUBJECTS,
    QUESTION_WORDS,
    COPULAS,
    CONNECTIVES,
    "me|us|myself|yourself|your|his|their|these|those|if|whether|not|no|never|don't|nobody|no one|none",
    "some|any|all|(some|any)(one|body|thing)|nothing|has|have|had|does|doesn't|did|didn't|won't|can't",
    'later|tomorrow|today|tonight|failed|ended|died|dropped|sent|received'
  ),
  inanimateObjects: createPhraseSet(
    'time|truth|difference|weather|joke[s]|story|stories|question[s]|alarm|history|log|settings|notifications|phone|answer|reminder|list|code|review'
  ),
  recipientPronouns: createPhraseSet('him|her|them'),
  // English has no case endings, so only the indefinite article is excluded: "tell a joke".
  recipientPattern: /^(?!an?$)/,
  femininePattern:
    /^(?:her|m[ou]m(?:my)?|(?:grand)?(?:ma|mother|daughter)|sister|wife|aunt|girlfriend)$/,
  masculinePattern:
    /^(?:him|dad(?:dy)?|(?:grand)?(?:pa|father|son)|brother|husband|uncle|boyfriend)$/,
  namePrefixes: createPhraseSet(
    'mr|mrs|ms|miss|mister|dr|prof|st|rev|sgt|best|big|little|baby|older|younger|oldest|youngest|eldest|great|step|ex|old|new'
  ),
  roles: new PhraseTable([
    ['mom|mum|mommy|mummy|mama|ma|mother|dad|daddy|hubby|parents', 'standalone'],
    ['work|home|office|school', 'location'],
    [
      `aunt|auntie|aunty|uncle|cousin|grandma|grandpa|granny|grandad|grandmother|grandfather|nana|papa|father|
      brother|sister|son|daughter|niece|nephew|grandson|granddaughter|wife|husband|spouse|partner|boyfriend|
      girlfriend|friend|buddy|neighbor|neighbour|roommate|coworker|co worker|family member|colleague|boss|manager|landlord|
      doctor|professor|coach|pastor|priest|rabbi|nurse|officer|captain|teacher|contact|
      (mother|father|brother|sister|son|daughter)[s] in law`,
      'title',
    ],
  ]),
  nameConnectors: createPhraseSet('(from|of) [the]'),
  ambiguousNames: createPhraseSet(
    'will|may|hope|ping|buzz|april|june|august|happy|merry|sunny|ted|ned|fred|jared|ahmed|mohammed'
  ),
  surnamePattern: /^(?:mc|o')\p{L}{3}|\p{L}{3}(?:sson|nson|ski|sky|stein|berg|enko|ez)$/u,
  connectives: createPhraseSet(CONNECTIVES),
  clauseMarkers: createPhraseSet(QUESTION_WORDS, 'if|whether|[not|never] to|about'),
  subjects: createPhraseSet(SUBJECTS),
  addresseePronouns: createPhraseSet("you['re|'ll|'ve]|u"),
  nonFinalWords: createPhraseSet(
    "a|an|the|my|our|your|their|and|or|but|if|whether|i'm|(i|we|you|he|she|they)'ll|(we|you|they)'re|(he|she|it)'s"
  ),
  goalWords: new PhraseTable([
    [
      `(go|head|fly|walk|talk|speak|listen|send|show|return|travel|belong|happen|explain|hand|lend|sell|bring|say)[s|ed|ing]|
      (driv|mov|com|giv|tak|writ|invit)(e|es|ed|ing)|get[s|ting]|goes|went|gone|been|came|got|drove|flew|took|gave|
      sent|spoke|wrote|said|sold|lent|brought|reply|replied|made it|trip|flight|ticket[s]|next|close|married`,
      'required',
    ],
    ['way|back|train|bus|road', 'optional'],
  ]),
  sentenceOpeners: createPhraseSet(
    SUBJECTS,
    'running late|almost (there|home)|sounds good',
    'hi|hello|hey|bye|goodbye|goodnight|good (morning|afternoon|evening|night|luck|job)|happy|merry|welcome',
    "thanks|thank you|sorry|congrats|congratulations|yes|yeah|no|ok|okay|please|don't|(love|miss|see) you|on my way"
  ),
  questionWords: createPhraseSet(QUESTION_WORDS),
  auxiliaries: createPhraseSet(COPULAS, AUXILIARIES, 'do'),
  copulas: createPhraseSet(COPULAS, "be|been|i'm|(he|she|it|that)'s|(we|you|they)'re"),
  predicateOpeners: createPhraseSet(
    COPULAS,
    AUXILIARIES,
    `${REGULAR_VERBS}s|goes|misses|finishes|tries|wishes`,
    'ate|bought|broke|brought|came|drove|fell|forgot|found|gave|got|left|lost|made|met|paid|ran|said|saw|sent|told|took|went|won|wrote',
    ADVERBS
  ),
  predicatePattern: /\p{L}{3}ed$/u,
  adverbs: createPhraseSet(ADVERBS),
  requestMarkers: createPhraseSet(
    '[not] to|please|(can|could|would|will) you|if (he|she|they) (can|could)'
  ),
  negations: createPhraseSet(
    "no|not|never|neither|cannot|can't|won't|(do|does|did|is|are|was|were|has|have|would|should|could)n't"
  ),
  commonWords: createPhraseSet(
    `${REGULAR_VERBS}|do|go|miss|finish|try|wish|hope|watch|wash|catch|fix|guess|hurry|worry|relax|imagine|note|
      heard|knew|thought|done|gone|gonna|gotta|wanna`,
    `a|an|the|my|our|her|him|them|its|each|every|everyone|everybody|everything|both|another|other|more|most|much|
      many|few|such|only|even|too|very|quite|pretty|almost|maybe|perhaps|here|now|then|soon|again|back|away|down|
      next|last|first|well|yet|ever|anyway|instead|together|asap|btw|fyi|lol|omg|haha|wow|oh|oops|yay|yep|yup|nope|
      yo|ugh|cheers|pls|plz|ur`,
    `good|great|nice|fine|cool|awesome|perfect|bad|sad|glad|proud|sure|ready|late|early|busy|free|sick|safe|stuck|
      sweet|beautiful|cute|funny|weird|crazy|hungry|urgent|important|quick|right|wrong|alright|best|big|new|hot|cold`,
    `breakfast|lunch|dinner|supper|food|coffee|tea|pizza|milk|bread|eggs|water|beer|wine|cake|groceries|home|house|
      school|class|office|store|church|gym|door|keys|car|bus|train|flight|plane|taxi|traffic|road|party|game|movie|
      practice|appointment|package|rent|money|tickets|kids|dog|cat|people|day|night|week|weekend|afternoon|minutes|
      news|reminder|update|shame|honey|babe|baby|dear|darling|sweetie|sweetheart|dude|bro|man|hugs|kisses`
  ),
  commonWordPattern: /\p{L}{2}ing$|(?:al|te|ab|ous|ful|nt|st|ad|re|ve)ly$/u,
  appActivityVerbs: createPhraseSet(
    '(call|text|post|add|follow|block|reach|contact|answer|ping|talk|watch|check|look|forward)[s|ed|ing]',
    '(messag|shar|invit|continu|receiv)(e|es|ed|ing)|send[s|ing]|sent|write[s]|wrote|written',
    'reply|replied|saw|seen|see (it|this|that|them|my|the|what)|read|find|found|heard|met',
    '(get|got) (it|this|that)|chat[s|ted|ting]|speak|spoke|ring|rang|spend|spent|waste[d]',
    '(stop|stopped|start|started|keep|quit|try|tried|been|like|hate|prefer) using'
  ),
  appContentWords: createPhraseSet(
    '(photo|picture|pic|video|link|file|document|group|channel|account|sticker|problem|detail)[s]',
    'status|online|active|available|work[s|ing]|in|up|back|go|get|not'
  ),
  ambiguousChannels: new PhraseTable([['with|in (signal|mail)|on mail', 'anywhere']]),
  locativePrepositions: createPhraseSet('on|in'),
  valueWords: new PhraseTable([
    [
      'noon|midnight|half past|quarter (past|to)|hundred|thousand|first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth',
      'number',
    ],
    ['today|tonight|tomorrow|yesterday|(mon|tues|wednes|thurs|fri|satur|sun)day', 'day'],
    [
      'january|february|march|april|may|june|july|august|september|october|november|december',
      'month',
    ],
  ]),
  numerals: new PhraseTable([
    ...[...UNITS, ...TEENS.split(' ')].map((pattern, index) => [pattern, index] as const),
    ...TENS.split(' ').map((pattern, index) => [pattern, (index + 2) * 10] as const),
  ]),
  digitRepeaters: new PhraseTable([
    ['double', 2],
    ['triple', 3],
  ]),
  numeralMultipliers: new PhraseTable([
    ['hundred', 100],
    ['thousand', 1000],
  ]),
  symbolNames: new PhraseTable([
    ['plus', '+'],
    ['at [sign]', '@'],
    ['dot', '.'],
    ['dash|hyphen', '-'],
    ['underscore', '_'],
  ]),
}
