export { DatabaseUnavailableError, describeDatabaseError, openDatabase } from './database.ts'
export { COUNT_SQL, createRateRecordStore, type RateRecordStore } from './rate-record-store.ts'
