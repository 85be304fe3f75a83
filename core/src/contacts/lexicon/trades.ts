import { parseSynonymTable } from './synonym-table.ts'

/** Trades, businesses and places that people add to a card's name. */
const TRADES = parseSynonymTable(`
  doctor dr doc physician gp лікар лікарка доктор терапевт врач
  dentist dental dentistry orthodontist стоматолог стоматологія дантист зубний
  pediatrician paediatrician pediatrics педіатр
  vet veterinarian veterinary ветеринар ветклініка ветлікар
  clinic hospital клініка поліклініка лікарня
  pharmacy pharmacist chemist drugstore аптека
  therapist psychologist counselor психолог психотерапевт
  plumber plumbing сантехнік сантехніка
  electrician electric electrical електрик
  mechanic garage механік автомеханік автосервіс сто
  builder contractor handyman будівельник ремонт
  cleaner cleaning cleaners housekeeper прибиральниця прибирання клінінг
  gardener landscaper landscaping садівник
  hairdresser barber hair stylist salon перукар перукарка перукарня барбер
  manicurist manicure nails манікюр манікюрниця нігті
  masseur masseuse massage масажист масажистка масаж
  babysitter sitter nanny няня
  teacher tutor вчитель вчителька учитель учителька репетитор
  trainer coach тренер тренерка
  gym fitness спортзал фітнес
  yoga йога
  school школа
  daycare kindergarten preschool nursery садок садочок дитсадок
  lawyer attorney solicitor юрист адвокат
  accountant accounting bookkeeper бухгалтер бухгалтерка бухгалтерія
  realtor realty рієлтор ріелтор
  landlord landlady орендодавець господар господиня
  neighbor neighbour сусід сусідка
  taxi cab таксі таксист
  driver водій
  courier delivery курєр доставка
  pizza pizzeria піца піцерія
  restaurant ресторан
  bank банк
  insurance insurer страхова страховка
  work office робота офіс
  home house дім додому домашній
`)

/** Lists the words, in both languages, for the same trade as `word`: "dentist" gives "dental". */
export function listTradeSynonyms(word: string): readonly string[] {
  return TRADES.get(word) ?? []
}

export function isTradeWord(word: string): boolean {
  return TRADES.has(word)
}
