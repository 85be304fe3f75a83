export * from './entitlement.ts'
export * from './local-date.ts'
export * from './tiers.ts'
export * from './usage-day.ts'
