import type { Adapters } from '@/ports/adapters'
import type { SystemServices } from '@/ports/system-services'
import type { Stores } from '@/stores/load-stores'

export interface FlowContext extends Adapters, SystemServices {
  stores: Stores
}
