export { loadConfig, type Config, type Environment, type ModelConfig } from './load-config.ts'
