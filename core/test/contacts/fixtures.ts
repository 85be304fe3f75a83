import { buildContactIndex, type ContactCard } from '@sayso/core/contacts'

/** A string stands for a card with that name and id, and a number of its own. */
export function createIndex(...cards: (string | ContactCard)[]) {
  return buildContactIndex(cards.map(createCard), 'US')
}

export function createCard(card: string | ContactCard, cardIndex: number): ContactCard {
  if (typeof card !== 'string') return card
  const number = `+1 202 555 ${String(100 + cardIndex).padStart(4, '0')}`
  return { id: card, name: card, phones: [{ label: 'mobile', number }] }
}

export function getCandidateIds(match) {
  return match.candidates.map(({ person }) => person.id)
}
