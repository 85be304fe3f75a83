import type { Action, Messenger, NumberLabel } from '../../command/index.ts'
import type { PhraseSet, PhraseTable } from '../phrase-table.ts'
import type { MessageBody } from '../types.ts'

/** What a phrase contributes to a command. A later phrase overrides an earlier one. */
export interface Features {
  action?: Action
  verbClass?: MessageBody['verbClass']
  introducer?: MessageBody['introducer']
  messenger?: Messenger
  numberLabel?: NumberLabel
  isAudioOnly?: boolean
  /** The start of the message that a verb stands for: "thanks" for "thank". */
  impliedText?: string
}

export interface Verb {
  features: Features
  /** True when only an object makes the verb a command: "give ... a call", "send ... a text". */
  needsObject?: boolean
  /** The second half of a split verb, required after the name: "let ... know". */
  particle?: PhraseTable<Features>
  /** True when the body may precede the name: "say hello to Anna". */
  allowsBodyFirst?: boolean
  /** True when the word more often starts a statement, as in "WhatsApp keeps crashing". */
  isUsuallyNoun?: boolean
  /** True when the verb can mean a call, a message or neither: "contact", "try". */
  isVague?: boolean
}

/** The wording of commands. Patterns are in lower case and have no hyphens. */
export interface CommandPhrases {
  /** Sounds with no meaning. A false value exempts a longer phrase: "uh oh". */
  hesitations: PhraseTable<boolean>
  /** Everything that may precede the verb. It must hold no negation. */
  preambles: PhraseSet
  /** The parts of `preambles` that make the command a question: "could you". */
  questionPreambles: PhraseSet
  /** Politeness and urgency around the name. */
  fillers: PhraseSet
  /** Ignored between the verb and the name only, because they can start a body: "you know". */
  nameFillers: PhraseSet
  /** Ignored after a call, although they would be the body of a message: "thanks". */
  callClosings: PhraseSet
  verbs: PhraseTable<Verb>
  /** Take over from a message verb before the name: "(send a text) asking". */
  participles: PhraseTable<Verb>
  /** Start with a verb or an object, but are not commands: "make a note". */
  nonCommands: PhraseSet
  /** Joins two verbs: "send a text and tell Anna". */
  verbConnectors: PhraseSet
  /** Joins an excluded name and the intended one: "not Mom but Dad". */
  contrastConnectors: PhraseSet
  /** Start the purpose of a call, where a negation cancels nothing: "and say I don't know". */
  purposeOpeners: PhraseSet
  /** Articles and adjectives before an object. */
  objectPrefixes: PhraseSet
  objects: PhraseTable<Features>
  /** Null in a language without articles. */
  indefiniteArticles: PhraseSet | null
  /** Precede an app that is named before the verb: "open". */
  appLaunchVerbs: PhraseSet
  appPrepositions: PhraseSet
  apps: PhraseTable<Features>
  /** Channels that are recognised only as a whole phrase: "by text", "with video". */
  channelPhrases: PhraseTable<Features>
  /** Number labels that cannot be part of a name: "on her mobile". */
  labelPhrases: PhraseTable<Features>
  /** The `labelPhrases` that cannot start a body, unlike "at work". */
  unambiguousLabels: PhraseSet
  /** Number labels that count only after the name, and may be part of it: "work". */
  bareLabels: PhraseTable<Features>
  recipientPrepositions: PhraseSet
  /** Precede a recipient who is named after the body. */
  dativePrepositions: PhraseSet
  /** Matches a noun whose ending replaces such a preposition. Null in a language without cases. */
  dativePattern: RegExp | null
  determiners: PhraseSet
  /** Introduce the body after any verb: "saying", "and ask her". */
  linkers: PhraseTable<Features>
  /** Introduce the body only after a verb of the `send` class: "to say". Null exempts a phrase. */
  sendLinkers: PhraseTable<Features | null>
  /** As `sendLinkers`, and only before a question or a clause: "to ask (if)". */
  clauseLinkers: PhraseTable<Features>
  /**
   * The same word stays in the body in a `literal` phrase ("that was fun") and, after a verb of the
   * `send` class, in an `interrogative` one ("що робиш").
   */
  complementizers: PhraseTable<'complementizer' | 'literal' | 'interrogative'>
  /** Stand for a body that was not dictated: "send it to Anna". */
  bodyPlaceholders: PhraseSet
  /** Precede an app that is named after the body: "and send it". */
  sendInstructions: PhraseSet
  /**
   * A `weak` marker is also common in ordinary speech. An `interjection` alone corrects a command
   * but never a body. An `exempt` phrase only starts like a marker.
   */
  correctionMarkers: PhraseTable<'strong' | 'weak' | 'interjection' | 'exempt'>
  /**
   * Withdraw a call wherever they stand. A `negation` also applies to a verb after it. An
   * `ambiguous` word occurs in names too: "One Stop Pharmacy".
   */
  callCancellations: PhraseTable<'withdrawal' | 'negation' | 'ambiguous'>
  /** Withdraw a message when they end the transcript. */
  messageCancellations: PhraseSet
}

/** Word classes that tell a name from the words around it. */
export interface WordClasses {
  /** Function words, which never start a recipient: "me", "what". */
  nonRecipients: PhraseSet
  /** Nouns that often follow a command verb and name nobody: "(tell the) truth". */
  inanimateObjects: PhraseSet
  /** Pronouns that stand for an unnamed recipient: "her". */
  recipientPronouns: PhraseSet
  /** Matches a word that is inflected as a recipient. */
  recipientPattern: RegExp
  /** Match the pronouns and the recipients of "text" whose gender is certain. */
  femininePattern: RegExp
  masculinePattern: RegExp
  /** Words that need another to form a name: "Mr", "little". */
  namePrefixes: PhraseSet
  /** Common nouns that name a contact. A `title` can precede a name, as in "Aunt Linda". */
  roles: PhraseTable<'title' | 'standalone' | 'location'>
  /** Function words that occur inside names: "Greg from accounting". */
  nameConnectors: PhraseSet
  /** Given names that are also common words. */
  ambiguousNames: PhraseSet
  surnamePattern: RegExp
  /** Prepositions and conjunctions. */
  connectives: PhraseSet
  /** Start a reported question or request: "if", "when", "to". */
  clauseMarkers: PhraseSet
  subjects: PhraseSet
  addresseePronouns: PhraseSet
  /** Words that cannot end a sentence: "the", "if". */
  nonFinalWords: PhraseSet
  /** Words that take a `dativePrepositions` phrase: "going (to Boston)", "on my way [to Boston]". */
  goalWords: PhraseTable<'required' | 'optional'>
  /** Start direct speech: subject pronouns, greetings and verbs in the first person. */
  sentenceOpeners: PhraseSet
  questionWords: PhraseSet
  /** Verbs that precede the subject in a question. */
  auxiliaries: PhraseSet
  copulas: PhraseSet
  /** Finite verbs and adverbs that follow a subject. */
  predicateOpeners: PhraseSet
  predicatePattern: RegExp
  /** Adverbs that stand between a subject and its predicate. */
  adverbs: PhraseSet
  /** Start a request to the recipient. */
  requestMarkers: PhraseSet
  negations: PhraseSet
  /** Frequent words of no other class. */
  commonWords: PhraseSet
  /** Matches endings that are rare in names. */
  commonWordPattern: RegExp
  /** Verbs for what people do in an app: "saw", "call". */
  appActivityVerbs: PhraseSet
  /** Words that a following "on Viber" completes: "photos", "available". */
  appContentWords: PhraseSet
  /** Channel phrases that have another sense, anywhere or after the body: "in signal (range)". */
  ambiguousChannels: PhraseTable<'anywhere' | 'trailing'>
  locativePrepositions: PhraseSet
  /** Words that a self-correction replaces with another of the same class. */
  valueWords: PhraseTable<'number' | 'day' | 'month'>
  numerals: PhraseTable<number>
  /** "double" in "double five". */
  digitRepeaters: PhraseTable<number>
  /** "hundred" in "eight hundred". */
  numeralMultipliers: PhraseTable<number>
  /** The spoken names of the symbols in phone numbers and e-mail addresses. */
  symbolNames: PhraseTable<string>
}

export type Lexicon = CommandPhrases & WordClasses
