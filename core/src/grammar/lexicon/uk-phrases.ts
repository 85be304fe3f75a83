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

// The imperatives (with "-но" and "-ка" too) and the infinitive of each conjugation.
const ITY = '(и[но|ка]|іть|імо|имо|ити)'
const UVATY = '(уй[но|ка]|уйте|уймо|уємо|увати)'
const ATY = '(ай[но|ка]|айте|аймо|аємо|ати)'

const WRITE = '(на|від|од)пи(ши[но|ка]|шіть|шімо|шемо|сати|сать)'
const TELL_VERB = `(скаж(и[но|ка]|іть|імо|емо)|сказати|перекаж(и|іть)|переказати|перед${ATY}|повідом[те|ити]|поперед(ь|ьте|ити)|сповіст${ITY}|сообщи)`
const ASK_VERB = `((за|с|по|пере)пит${ATY}|(по|с)прос${ITY}|уточн${ITY}|(дізна|поцікав)(йся|йтеся|тися|ся|теся)|[в|у]знай|з'ясуй[те])`
const REMIND_VERB = `(нагад${ATY}|напомни)`
const AND = '(і|й|та|и)'
const PRONOUN = '(йому|їй|їм|його|її|їх|(у|в) (нього|неї|них))'
const FACETIME_NAME = '(facetime|face time|(фейстайм|фейс тайм|фестайм)[і|у|ом])'
const LABEL_PREFIX = '(на|по) [його|її|їхній]'
const LINE = '(номер[у]|телефон[у])'
const MOBILE = '(мобільн(ий|ому)|мобілку|мобілу|сотовий|стільниковий)'
const HOME = '(домашн(ій|ьому)|стаціонарний|міський)'
const WORK = '(робоч(ий|ому)|службовий|рабочий)'
const CANCEL = '(скасуй[те]|скасувати|відміни|відмініть|відмінити|відміна|отмена|відбій|забудь[те])'

export const UKRAINIAN_PHRASES: CommandPhrases = {
  hesitations: new PhraseTable([['ее|еее|ееее|ем|емм|еем|ммм', true]]),
  preambles: createPhraseSet(
    'привіт|гей|ей|хей|алло|слухай[те]|чуєш|знаєш (що|шо)|я ж кажу|дивись|вибач[те]|дякую|добрий день|доброго ранку',
    'sayso|сейсо|сей со|siri|сірі|гугл|алекса',
    'ок|окей|ok|okay|добре|гаразд|ладно|так|да|ну|нумо|ану|е|мм|хм|о|ой|а|і|й|та|то|це|ось|от',
    'значить|коротше|короче|типу|отже|тепер|зараз|щас|тоді|ще|також|просто|спочатку|може|краще|ну (що|шо)',
    'швидко|швиденько|терміново|негайно|срочно|давай[те]|ка|но',
    'будь ласка|будьласка|будь ласочка|будь (добрий|добра|ласкавий|ласкава|другом)|будьте (ласкаві|добрі)|прошу|пожалу[й]ста|пліз',
    '[чи] [ти|ви] (можеш|можете|зможеш)|[чи] можна|[чи] [ти|ви] [не] (міг би|могла б|могли б) [ти|ви]',
    '[я] (хочу|мушу|маю|хотів би|хотіла б)|я б (хотів|хотіла)|[мені|нам] [терміново] (треба|потрібно|необхідно|надо|нада)',
    'спробуй[те] [ще раз]|(допоможи|допоможіть) [мені]|пора'
  ),
  questionPreambles: createPhraseSet('чи|можеш|можете|зможеш|можна|міг би|могла б|могли б'),
  fillers: createPhraseSet(
    'будь ласка|будьласка|будь ласочка|пожалу[й]ста|пліз|[прямо|просто] зараз|негайно|терміново|срочно',
    'швидко|швиденько|скоріше|ще раз|знову|від мене|для мене|е|мм|ну|ка|но'
  ),
  nameFillers: createPhraseSet(
    '[цьому|цій|цього|цю] як (його|її) [там]|типу|короче|коротше|контакт',
    'вже|уже|нарешті|ж|же|там|тоді|тепер|щас|спочатку|краще|просто|ще|теж|також'
  ),
  callClosings: createPhraseSet(
    "дякую|спасибі|добре|окей|щас|краще|давай|якщо можна|(по|на) гучному [зв'язку]|на гучний [зв'язок]"
  ),
  verbs: new PhraseTable<Verb>([
    [
      `[по|пере|за](дзвон|звон)${ITY}|[за|пере|по]телефон${UVATY}|(дзвякн|звякн|дзенькн)(и|іть|ути)|додзвон(и|ити)(сь|ся)`,
      { features: CALL },
    ],
    [
      '([пере]набер(и[но|ка]|іть|імо|емо)|набрати|набирай|виклич[те]|викликати|визви) [мені]',
      { features: CALL },
    ],
    [
      `(з'єдн${ATY}|зв'яж(и|іть)) [мене] (з|із|зі)|(зв'яжись|зв'яжися|зідзвони(сь|ся)|зв'язатися|поговорити) (з|із|зі)`,
      { features: CALL },
    ],
    // The colloquial infinitive equals the third person, so it needs a modal.
    [
      '([мені] (треба|надо|нада)|можеш|[я] хочу) (подзвонить|позвонить|набрать)',
      { features: CALL },
    ],
    ['фейстайм(ни|ніть|нути)', { features: FACETIME }],
    [
      `${WRITE}|пиши|відпиши(сь|ся)|(черкн|маякн|настроч)(и|іть)|відпові(дай|ж|сти)|дай відповідь`,
      { features: MESSAGE, allowsBodyFirst: true },
    ],
    ['(есемес|смс)ни', { features: { ...MESSAGE, messenger: 'messages' } }],
    [TELL_VERB, { features: TELL, allowsBodyFirst: true }],
    [`(привіт|побаж)${ATY}`, { features: TELL }],
    [`подяк${UVATY}`, { features: { ...TELL, impliedText: 'дякую' } }],
    ['вибач(ся|теся|итися|итись) перед', { features: { ...TELL, impliedText: 'перепрошую' } }],
    ['розкаж(и|іть)|розказати', { features: TELL, needsObject: true, allowsBodyFirst: true }],
    [ASK_VERB, { features: ASK }],
    [REMIND_VERB, { features: REMIND }],
    ['(дай|дайте|дати) знати', { features: TELL }],
    ['дай|дайте|дати', { features: TELL, particle: new PhraseTable([['знати', {}]]) }],
    [
      '(наді|пере|по|ви|віді)(шли|шліть|слати)|відправ[те|ити|ь]|отправ[ь]|[с|за]кин(ь|ьте|ути)',
      { features: MESSAGE, needsObject: true, allowsBodyFirst: true },
    ],
    [
      `(зроб|створ|запуст|здійсн)${ITY}|[роз]поч(ни|ніть|ати)|склади|залиш[те|ити]|відкрий|увімкни|організуй`,
      { features: {}, needsObject: true },
    ],
  ]),
  participles: new PhraseTable([]),
  nonCommands: createPhraseSet('текст|виклик|подякуй[те] (богу|богові|долі)'),
  verbConnectors: createPhraseSet(AND),
  contrastConnectors: createPhraseSet('а'),
  purposeOpeners: createPhraseSet(AND, 'бо|тому що|щоб|шоб|хай|нехай'),
  objectPrefixes: createPhraseSet(
    'нов(е|ий|ого|у)|коротк(е|ий|ого|у)|так(е|ий|ого|у)|текстове|телефонний|швидкий'
  ),
  indefiniteArticles: null,
  objects: new PhraseTable<Features>([
    ['дзвінок|виклик|звонок', CALL],
    ['аудіо(дзвінок|виклик)|(аудіо|голосовий) (дзвінок|виклик)', AUDIO_CALL],
    [`відео[ ](дзвінок|виклик|чат|зв'язок|розмову)|${FACETIME_NAME} [дзвінок]`, FACETIME],
    [`${FACETIME_NAME} (аудіо|audio) [дзвінок]`, FACETIME_AUDIO],
    ['повідомлення|меседж|сообщення|сообщеніє|текст', MESSAGE],
    ['(смс|есемес|sms)[ку|ка]|смсповідомлення', { ...MESSAGE, messenger: 'messages' }],
    ['[електронний|електронного] лист[а]', MAIL],
  ]),
  appLaunchVerbs: createPhraseSet('відкрий[те]|зайди (в|у)'),
  appPrepositions: createPhraseSet('в|у|на|по|через|за допомогою'),
  apps: new PhraseTable<Features>([
    ...LATIN_MESSENGER_NAMES,
    ['(вотс|ватс|уотс|воц|вац|вотц|ватц)[ ]ап[п][і|у|а|е|ом]', { messenger: 'whatsapp' }],
    ['телеграм[м][і|у|а|е|ом]|тел(е|є)(гу|зі|га|гі)|тг', { messenger: 'telegram' }],
    ['(вайбер|вібер|вайпер)[і|у|а|е|ом]', { messenger: 'viber' }],
    ['с(и|і)гнал[і|у|е]', { messenger: 'signal' }],
    ['смс|есемес|ай[ ]мес[с]едж[і|у]|повідомленнях', { messenger: 'messages' }],
    ['(імейл|емейл|е мейл|мейл|имейл|джимейл)[і|у]', { messenger: 'mail' }],
    [`${FACETIME_NAME}|відео|відео[ ](зв'язку|зв'язок|дзвінку)`, FACETIME],
    [`${FACETIME_NAME} (аудіо|audio)|аудіо ${FACETIME_NAME}`, FACETIME_AUDIO],
  ]),
  channelPhrases: new PhraseTable<Features>([
    [
      'на [електронну] пошту|[електронною] поштою|по [електронній] пошті|на електронку|(і|е)мейлом',
      { messenger: 'mail' },
    ],
    ['(смс|есемес)кою', { messenger: 'messages' }],
    ['вайбером', { messenger: 'viber' }],
    ['телеграмом', { messenger: 'telegram' }],
    ['(вотс|ватс)апом', { messenger: 'whatsapp' }],
    ["(з|із) відео|відео(зв'язком|дзвінком)|фейстаймом", FACETIME],
  ]),
  labelPhrases: new PhraseTable<Features>([
    [`${LABEL_PREFIX} ${LINE}|[на] номер [телефону]|за номером`, {}],
    [`${LABEL_PREFIX} ${MOBILE} [${LINE}]|${MOBILE} ${LINE}`, { numberLabel: 'mobile' }],
    [`${LABEL_PREFIX} ${HOME} [${LINE}]|${HOME} ${LINE}|додому|домой`, { numberLabel: 'home' }],
    [
      `${LABEL_PREFIX} ${WORK} [${LINE}]|${WORK} ${LINE}|на (роботу|роботі)|(в|у|на) офіс`,
      { numberLabel: 'work' },
    ],
  ]),
  unambiguousLabels: createPhraseSet(`на (${MOBILE}|${HOME}|${WORK}) номер`),
  bareLabels: new PhraseTable<Features>([
    [MOBILE, { numberLabel: 'mobile' }],
    [HOME, { numberLabel: 'home' }],
    [`${WORK}|робота`, { numberLabel: 'work' }],
    ['[тільки|лише] (аудіо|голосом|звук)|без відео', { isAudioOnly: true }],
  ]),
  recipientPrepositions: createPhraseSet('до|для|в|у|на|з|із|зі'),
  dativePrepositions: createPhraseSet('для'),
  dativePattern: /(?:[іїу]|(?<![аяую])ю|ій)$/,
  determiners: createPhraseSet(
    'мо(їй|єму|го|ю|єї|їм|єю|їх|йому|ій|єй)|наш(ій|ому|ого|у|ої|им|ою)|сво(їй|єму)'
  ),
  linkers: new PhraseTable<Features>([
    ['(з|із) [таким] текстом|зі словами|такого змісту|двокрапка|дослівно', QUOTATION],
    [`${AND} ${WRITE} [йому|їй|їм]`, MESSAGE],
    [`${AND} (скаж(и|іть)|сказати|переда(й|йте|ти)|повідом|попередь) [${PRONOUN}]`, TELL],
    [
      `${AND} ((за|с)пита(й|йте|ти)|попрос(и|іть|ити)|дізнайся|уточни) [${PRONOUN}]|(з|із) (питанням|запитанням|проханням)`,
      ASK,
    ],
    [`${AND} ${REMIND_VERB} [йому|їй|їм]`, REMIND],
  ]),
  sendLinkers: new PhraseTable<Features | null>([
    [`(скажи|запитай|спитай) ${PRONOUN} (правду|сам|сама)`, null],
    ['(скажи|передай) (йому|їй|їм)', TELL],
    [`(запитай|спитай|попроси) ${PRONOUN}`, ASK],
    ['нагадай (йому|їй|їм)', REMIND],
  ]),
  clauseLinkers: new PhraseTable<Features>([
    ['запитай|спитай', ASK],
    ['таке|наступне', QUOTATIVE],
  ]),
  complementizers: new PhraseTable([
    ['[про те] (що|шо|што|что)', 'complementizer'],
    ['ну (що|шо) (там|ти|ви|ж|як)', 'literal'],
    [
      '(що|шо) [ти|ви] [там|зараз|сьогодні] (робиш|робите|поробляєш|думаєш|скажеш|хочеш|плануєш|будеш|робитимеш)|(що|шо) (будемо робити|ти (хотів|хотіла))',
      'interrogative',
    ],
    [
      '(що|шо) [тобі|вам|мені] (купити|взяти|привезти|принести|приготувати|робити|подарувати)',
      'interrogative',
    ],
    [
      '(що|шо) ([у тебе|в тебе] (нового|новенького)|сталося|сталось|трапилося|трапилось|там (з|із|по|у тебе|в тебе)|(ти|ви) там|з тобою|по планах|це за|ж)',
      'interrogative',
    ],
  ]),
  bodyPlaceholders: createPhraseSet('це'),
  sendInstructions: createPhraseSet(
    `[${AND}] (відправ[те]|надішли|надішліть|скинь|пошли) [це|його|повідомлення]`
  ),
  correctionMarkers: new PhraseTable([
    ['ні|нє|ой|вибач[те]|тобто', 'weak'],
    ['стоп|стій|краще|хоча|[по|за]чекай', 'interjection'],
    [
      '(хоча|ой|а|та|стоп) (ні|нє)|ні (стоп|стій|краще|почекай|зачекай|чекай)|вірніше|точніше|[я] (маю|мав|мала) на увазі|тоїсть',
      'strong',
    ],
  ]),
  callCancellations: new PhraseTable([
    [
      `${CANCEL} [це|дзвінок|виклик]|[я] передума(в|ла)|відставити|[та] ну його|жартую`,
      'withdrawal',
    ],
    ['не', 'negation'],
  ]),
  messageCancellations: createPhraseSet(
    `([хоча|ой|а] ні|стоп) (${CANCEL} [це]|не (надсилай|відправляй|пиши))`,
    '(хоча|ой|а) ні не треба [писати|надсилати|відправляти]|скасуй [це] повідомлення'
  ),
}
