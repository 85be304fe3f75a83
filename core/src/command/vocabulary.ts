export const LANGUAGES = ['en', 'uk'] as const
export type Language = (typeof LANGUAGES)[number]

export const ACTIONS = ['call', 'facetime', 'message'] as const
export type Action = (typeof ACTIONS)[number]

/** In display order. */
export const MESSENGERS = ['messages', 'whatsapp', 'telegram', 'viber', 'signal', 'mail'] as const
export type Messenger = (typeof MESSENGERS)[number]

export const CHANNELS = ['phone', 'facetime', ...MESSENGERS] as const
export type Channel = (typeof CHANNELS)[number]

export const NUMBER_LABELS = ['mobile', 'home', 'work'] as const
export type NumberLabel = (typeof NUMBER_LABELS)[number]

export type Platform = 'ios' | 'android'
