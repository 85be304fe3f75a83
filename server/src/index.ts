import { runServer } from './runtime/index.ts'

void runServer(process.env)
