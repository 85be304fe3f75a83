export { DatabaseUnavailableError, describeDatabaseError, openDatabase } from './database.ts'
export { createRateRecordStore, type RateRecordStore } from './rate-record-store.ts'
