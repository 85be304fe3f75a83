import type { Channel, Platform } from '../command/index.ts'
import type { Target } from '../contacts/index.ts'
import {
  buildFaceTimeLink,
  buildMailLink,
  buildMessagesLink,
  buildPhoneLink,
  buildSignalLink,
  buildTelegramLink,
  buildViberLink,
  buildWhatsAppLink,
} from './link-builders.ts'
import type { Handoff, HandoffRequest } from './types.ts'

interface ChannelDefinition {
  /** Every scheme that `buildLink` can produce. */
  schemes: string[]
  targetKinds: [primary: Target['kind'], ...others: Target['kind'][]]
  requiredPlatform?: Platform
  buildLink(request: HandoffRequest): Handoff
}

const CHANNEL_TABLE: Record<Channel, ChannelDefinition> = {
  phone: { schemes: ['tel'], targetKinds: ['phone'], buildLink: buildPhoneLink },
  facetime: {
    schemes: ['facetime', 'facetime-audio'],
    targetKinds: ['phone', 'email'],
    requiredPlatform: 'ios',
    buildLink: buildFaceTimeLink,
  },
  messages: { schemes: ['sms'], targetKinds: ['phone'], buildLink: buildMessagesLink },
  whatsapp: { schemes: ['whatsapp'], targetKinds: ['phone'], buildLink: buildWhatsAppLink },
  telegram: { schemes: ['tg'], targetKinds: ['phone'], buildLink: buildTelegramLink },
  viber: { schemes: ['viber'], targetKinds: ['phone'], buildLink: buildViberLink },
  signal: { schemes: ['sgnl'], targetKinds: ['phone'], buildLink: buildSignalLink },
  mail: { schemes: ['mailto'], targetKinds: ['email'], buildLink: buildMailLink },
}

/** The app config must declare these, or `canOpenURL` reports an installed app as missing. */
export const HANDOFF_URL_SCHEMES = Object.values(CHANNEL_TABLE).flatMap(({ schemes }) => schemes)

export function buildHandoff(request: HandoffRequest): Handoff {
  const handoff = CHANNEL_TABLE[request.channel].buildLink(request)
  return request.text === '' ? { ...handoff, textTransport: null } : handoff
}

/** Returns a link without a recipient or text, for checking whether the channel's app is installed. */
export function buildProbeUrl(channel: Channel, platform: Platform): string {
  const address = { value: '', e164: null, omittedSuffix: null }
  return buildHandoff({ channel, platform, address, text: '', isAudioOnly: false }).url
}

/** Returns the kind of target to ask the user for. */
export function getPrimaryTargetKind(channel: Channel): Target['kind'] {
  return CHANNEL_TABLE[channel].targetKinds[0]
}

export function supportsPlatform(channel: Channel, platform: Platform): boolean {
  const { requiredPlatform = platform } = CHANNEL_TABLE[channel]
  return requiredPlatform === platform
}

export function supportsTarget(channel: Channel, target: Target): boolean {
  return CHANNEL_TABLE[channel].targetKinds.includes(target.kind)
}
