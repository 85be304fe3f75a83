export { runServer } from './run-server.ts'
export { startServer } from './start-server.ts'
