const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

// Keeps a 1 MB icon font, which only Expo Router's native tabs use, out of the Android build.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1'

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
})
