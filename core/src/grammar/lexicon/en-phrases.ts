import { createPhraseSet, PhraseTable } from '../phrase-table.ts'
import {
  ASK,
  AUDIO_CALL,
  CALL,
  FACETIME,
  FACETIME_AUDIO,
  LATIN_MESSENGER_NAMES,
  MAIL,
  MESSAGE,
  QUOTATION,
  QUOTATIVE,
  REMIND,
  TELL,
} from './shared.ts'
import type { CommandPhrases, Features, Verb } from './types.ts'

const PRONOUN = '(him|her|them)'
const FACETIME_NAME = '(facetime|face time)'
const LABEL_PREFIX = '(on|at|using|via) [his|her|their|the]'
const LINE = '(number|phone|line|phone number)'
const MOBILE = '(mobile|cell|cellphone|cellular|iphone)'
const HOME = '(home|house|landline)'
const WORK = '(work|office|business)'
const MESSAGE_TYPE = '(reply|reminder|confirmation|invitation|apology|thank you|follow up|followup)'
const CANCEL = '(cancel [that|it|this]|never mind|nevermind|forget (it|that|about it)|scratch that)'

const LET_KNOW: Verb = { features: TELL, particle: new PhraseTable([['know', {}]]) }
const GET_ON_THE_PHONE: Verb = {
  features: CALL,
  particle: new PhraseTable([
    ['on the (phone|line|horn)', CALL],
    [`on (${FACETIME_NAME}|[a] video [call])`, FACETIME],
  ]),
}

export const ENGLISH_PHRASES: CommandPhrases = {
  hesitations: new PhraseTable([
    ['um|umm|ummm|uh|uhh|uhm|erm', true],
    ['uh (oh|huh)', false],
  ]),
  preambles: createPhraseSet(
    'hey|hi|hello|yo|good (morning|afternoon|evening)|excuse me|listen|come on|you know what|sorry|thanks|thank you',
    'sayso|say so|siri|google|alexa|cortana|bixby|android|olly|assistant|computer',
    'ok|okay|alright|all right|right|so|well|yes|yeah|yep|sure|of course|oh|ah|er|hmm|like',
    'and|also|then|now|next|first|just|actually|anyway|maybe|wait|quick|quickly|real quick',
    "immediately|urgently|i said|(i'd|i had|i) better|see if you can|use [my|the] phone (to|and)",
    'please|pls|plz|kindly|go [ahead] [and]|hurry [up] and|do me a (favor|favour) [and]',
    '(can|could|would|will) (you|u|ya) [possibly]|(can|could|may) (i|we)',
    '(would|do) you mind|(are you|would you be) able to|do you think you (can|could)',
    '(is it|would it be) possible [for you] to|be so kind as to|if you (could|can|would)',
    "(i wonder|i was wondering|i'm wondering) if you (could|can|would)|how about|why don't you",
    "(i|we) [really|just] (want|wanted|need|would like|would love) [you|for you] to|(i'd|we'd) (like|love) [you|for you] to",
    "(i|we) (have to|got to|gotta|wanna|must|should)|i've (got to|gotta)|(need|want|have) to|gotta|wanna",
    "(i'm|i am|we're|we are) (going to|gonna|trying to|ready to)|[it's] time [for me] to",
    "let's|let (me|us)|lemme|help [me] [to]|try [to|and]|(be|make) sure (to|you)"
  ),
  questionPreambles: createPhraseSet(
    "(can|could|would|will|may|do|are) (you|u|ya|i|we)|(is|would) it|how about|why don't"
  ),
  fillers: createPhraseSet(
    '(from|in) my (contacts|contact list|address book|phone book)',
    'please|pls|plz|(for|from) (me|us)|[right] now|right away|straight away|immediately|at once',
    'real quick|quickly|asap|again|back|one more time|er|ah|hmm'
  ),
  nameFillers: createPhraseSet("what's (his|her) name|you know|like"),
  callClosings: createPhraseSet(
    'thanks|thank you|up|instead|then|ok|okay|quick|directly|already|as soon as possible',
    "(will|would|can|could) you|if you (can|could|would|don't mind)",
    'on [the] (speaker|speakerphone|speaker phone)'
  ),
  verbs: new PhraseTable<Verb>([
    ['(call|ring|phone|dial|telephone|buzz) [up]|redial|phonecall', { features: CALL }],
    [
      '(try|start|(would|do) you mind|how about) (calling|ringing|phoning|dialing|dialling)',
      { features: CALL },
    ],
    ['(talk|speak) (to|with)|connect me (to|with)|put me through to', { features: CALL }],
    ['get (hold|ahold|a hold) of|(get|put) [me] on the (phone|line) (with|to)', { features: CALL }],
    [
      'try|contact|reach [out to]|hit up|get back to|(get in (touch|contact)|touch base|connect) with',
      { features: CALL, isVague: true },
    ],
    [`${FACETIME_NAME} [video]|videocall|videochat`, { features: FACETIME }],
    ['text|txt|message|msg|write|reply|respond', { features: MESSAGE, allowsBodyFirst: true }],
    [
      '(reply to|respond to|answer) [my|the|that] [last|latest] (text|message) [[i] received|i got] from',
      { features: MESSAGE },
    ],
    [
      '(reply to|respond to|answer) [my|the|that] [last|latest] (email|mail) [[i] received|i got] from',
      { features: MAIL },
    ],
    ['ping|dm|answer', { features: MESSAGE, isUsuallyNoun: true }],
    [
      '(try|start|continue|(would|do) you mind|how about) (texting|messaging)',
      { features: MESSAGE },
    ],
    ...LATIN_MESSENGER_NAMES.map(([pattern, features]): [string, Verb] => [
      pattern,
      { features: { ...MESSAGE, ...features }, isUsuallyNoun: true },
    ]),
    ['i message', { features: { ...MESSAGE, messenger: 'messages' }, isUsuallyNoun: true }],
    [
      'tell|inform|notify|warn|say to|pass (on|along) to|(would|do) you mind telling',
      { features: TELL },
    ],
    ['wish|alert', { features: TELL, isUsuallyNoun: true }],
    ['thank', { features: { ...TELL, impliedText: 'thanks' }, isUsuallyNoun: true }],
    ['congratulate', { features: { ...TELL, impliedText: 'congratulations' } }],
    ['(apologize|apologise) to', { features: { ...TELL, impliedText: 'sorry' } }],
    ['ask|check with|find out from|(would|do) you mind asking', { features: ASK }],
    ['remind', { features: REMIND }],
    ['let', LET_KNOW],
    ['make sure', { features: TELL, particle: new PhraseTable([['knows', {}]]) }],
    ['get', GET_ON_THE_PHONE],
    ['get me', { ...GET_ON_THE_PHONE, isVague: true }],
    ['send [out|off|over]|say', { features: MESSAGE, needsObject: true, allowsBodyFirst: true }],
    [
      'shoot|drop|leave|compose|draft|type [up|out]|dictate|fire off',
      { features: MESSAGE, needsObject: true },
    ],
    [
      "(try|(would|do) you mind) (giving|making|placing|sending)|give|return|make|place|start [up]|begin|initiate|open [up]|create|prepare|do|have|launch|set up|put [in|through|me on]|(hop|jump|get) on|i (want|need|would like)|i'd like",
      { features: {}, needsObject: true },
    ],
  ]),
  participles: new PhraseTable<Verb>([
    ['telling|informing', { features: TELL }],
    ['asking', { features: ASK }],
    ['reminding', { features: REMIND }],
    ['letting', LET_KNOW],
  ]),
  nonCommands: createPhraseSet(
    'thank (god|goodness|heaven[s]|the lord|ya)|call (a|an) (uber|lyft)|remind to',
    '(make|create|start) [a] [new] note|write down|open (my|the)|i (want|need) a ring',
    'text size|phone number|email address|call (history|log|forwarding|waiting|quality)'
  ),
  verbConnectors: createPhraseSet('and|to'),
  contrastConnectors: createPhraseSet('but'),
  purposeOpeners: createPhraseSet('and|to|because'),
  objectPrefixes: createPhraseSet(
    'a|an|another|the|this|that|my|new|quick|short|brief|little|following|last|latest|[most] recent|urgent|personal'
  ),
  indefiniteArticles: createPhraseSet('a|an|another'),
  objects: new PhraseTable([
    ['[phone|telephone] call [started|going|placed]|phonecall|ring|buzz|shout', CALL],
    ['(voice|audio) call', AUDIO_CALL],
    [
      `video (call|chat|conference|phone call)|videocall|videochat|${FACETIME_NAME} [video] [call|chat]`,
      FACETIME,
    ],
    [`(${FACETIME_NAME} (audio|voice)|audio [only] ${FACETIME_NAME}) [call]`, FACETIME_AUDIO],
    ['(text|txt|[text] message|msg|note|reply|response|line|dm) [sent]', MESSAGE],
    [`${MESSAGE_TYPE} (text|message|note)|heads up|headsup`, MESSAGE],
    [`(email|e mail) sent|${MESSAGE_TYPE} (email|mail)`, MAIL],
  ]),
  appLaunchVerbs: createPhraseSet('open [up]|launch|use'),
  appPrepositions: createPhraseSet(
    'on|in|via|through|thru|over|over on|using|with|by|(in|as|with) (a|an)'
  ),
  apps: new PhraseTable<Features>([
    ...LATIN_MESSENGER_NAMES.map(([pattern, features]): [string, Features] => [
      `(${pattern}) [app|messenger]`,
      features,
    ]),
    ["what's up|whatsup", { messenger: 'whatsapp' }],
    ['viper|vibe her', { messenger: 'viber' }],
    ['messages [app]|i message', { messenger: 'messages' }],
    [`${FACETIME_NAME} [video]|video [call|chat]`, FACETIME],
    [`${FACETIME_NAME} (audio|voice)`, FACETIME_AUDIO],
  ]),
  channelPhrases: new PhraseTable<Features>([
    ['(by|via|over|through|as a) text [message]', { messenger: 'messages' }],
    ['in a (text|[text] message)', MESSAGE],
  ]),
  labelPhrases: new PhraseTable<Features>([
    [`${LABEL_PREFIX} ${LINE}|by phone|[the|this] [phone] number [for|of]`, {}],
    [
      `${LABEL_PREFIX} ${MOBILE} [${LINE}]|the ${MOBILE} ${LINE} (for|of)`,
      { numberLabel: 'mobile' },
    ],
    [`${LABEL_PREFIX} ${HOME} [${LINE}]|the ${HOME} ${LINE} (for|of)`, { numberLabel: 'home' }],
    [
      `${LABEL_PREFIX} ${WORK} [${LINE}|cell|mobile]|the ${WORK} ${LINE} (for|of)|in (the|his|her) office`,
      { numberLabel: 'work' },
    ],
  ]),
  unambiguousLabels: createPhraseSet(
    `(on|at) (his|her|their) (${MOBILE}|(${HOME}|${WORK}) ${LINE})`
  ),
  bareLabels: new PhraseTable<Features>([
    [LINE, {}],
    [`[his|her] ${MOBILE} [${LINE}]`, { numberLabel: 'mobile' }],
    [`[his|her] ${HOME} [${LINE}]`, { numberLabel: 'home' }],
    [`[his|her] ${WORK} [${LINE}]`, { numberLabel: 'work' }],
    [
      '[with|on|using] [just] (audio|voice) [only]|(without|with no|no) video',
      { isAudioOnly: true },
    ],
  ]),
  recipientPrepositions: createPhraseSet('to|with|for|over to|out to|through to|recipient'),
  dativePrepositions: createPhraseSet('to'),
  dativePattern: null,
  determiners: createPhraseSet('my|our|the'),
  linkers: new PhraseTable<Features>([
    ['[by] (saying|stating)|(that|which) (says|reads)|and (say|write)', QUOTATIVE],
    ['with the (message|text|words)|the following (message|text)|colon|word for word', QUOTATION],
    [
      `(and tell|telling) ${PRONOUN}|(and let|letting) ${PRONOUN} know|(and inform|informing) ${PRONOUN}`,
      TELL,
    ],
    [`(and ask|asking) ${PRONOUN}`, ASK],
    [`(and remind|reminding) ${PRONOUN}`, REMIND],
  ]),
  sendLinkers: new PhraseTable<Features | null>([
    ['to say|it should say', QUOTATIVE],
    ['to say (hi|hello|bye|goodbye|thanks|thank you|sorry|happy birthday) to', null],
    [
      `[to] (tell|inform) ${PRONOUN}|[to] let ${PRONOUN} know|(and wish|to wish|wishing) ${PRONOUN} [a]`,
      TELL,
    ],
    [`[to] ask ${PRONOUN}`, ASK],
    [`[to] (tell|ask|remind) ${PRONOUN} (yourself|the truth)`, null],
    [`[to] remind ${PRONOUN}`, REMIND],
  ]),
  clauseLinkers: new PhraseTable<Features>([
    ['say|write|this', QUOTATIVE],
    ['back|real quick', {}],
    ['quote|the following', QUOTATION],
    ['[to|and] ask|asking|(and|to) (see|find out)|and check', ASK],
  ]),
  complementizers: new PhraseTable([
    ['that', 'complementizer'],
    ["now that you['re|'ve]", 'literal'],
    [
      "that (is|isn't|was|wasn't|will|won't|would|wouldn't|should|could|can|can't|might|must|does|doesn't|did|didn't|has)",
      'literal',
    ],
    [
      'that (sounds|sounded|works|worked|looks|looked|seems|makes|made|sucks|means|depends|helps|helped|reminds|hurts|went|took)',
      'literal',
    ],
    // A singular count noun cannot stand without its determiner.
    [
      'that (guy|girl|man|woman|lady|thing|place|movie|film|song|book|photo|picture|video|joke|idea|restaurant)',
      'literal',
    ],
  ]),
  bodyPlaceholders: createPhraseSet('it|(this|that) [information|info]'),
  sendInstructions: createPhraseSet('[and] [please] (send [it|that|this|the message]|do it)|and'),
  correctionMarkers: new PhraseTable([
    ['[oh] (no|nope|sorry|actually)|oops', 'weak'],
    ['[oh] wait|rather|hold on|hang on', 'interjection'],
    ['no (one|second)|(actually|sorry) one|no wait (time[s]|either|here|outside)', 'exempt'],
    ['i (mean|meant) (it|that|wow|come on|well)', 'exempt'],
    [
      '[oh] (no wait|wait no|no sorry|sorry no|no actually|actually no|i mean|i meant)|or rather|(scratch|make) that|(no|actually) make it|correction|on second (thought|thoughts)',
      'strong',
    ],
  ]),
  callCancellations: new PhraseTable([
    [`${CANCEL}|cancel the call|abort|nah|just kidding|[i|i've] changed my mind`, 'withdrawal'],
    ['(leave|skip) it|(ignore|disregard) that|hang up', 'withdrawal'],
    ["don't|do not|no need|not (now|yet|really|right now)", 'negation'],
    ['stop', 'ambiguous'],
  ]),
  messageCancellations: createPhraseSet(
    `(wait [no]|no wait|actually [no]|oh|never mind) (${CANCEL}|don't send [it|that|this])`,
    "no (cancel [that]|scratch that|don't send (it|that))|cancel (the|that|this) (message|text)"
  ),
}
