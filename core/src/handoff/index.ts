export { parseAddress } from './address.ts'
export {
  buildHandoff,
  buildProbeUrl,
  getPrimaryTargetKind,
  HANDOFF_URL_SCHEMES,
  supportsPlatform,
  supportsTarget,
} from './channel-table.ts'
export type { Address, Handoff } from './types.ts'
