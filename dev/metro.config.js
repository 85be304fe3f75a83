const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const { availableParallelism } = require('node:os')

const config = getDefaultConfig(__dirname)
// Metro's default leaves one of two cores idle.
config.maxWorkers = availableParallelism()

module.exports = withNativeWind(config, {
  input: '../mobile/global.css',
  inlineRem: 16,
})
