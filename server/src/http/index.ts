export { createApp } from './create-app.ts'
export { startHttpServer, type RunningServer } from './http-server.ts'
