// The native projects get these strings at prebuild, so they can't use interpolation or plurals.
export const widgets = {
  listen: 'Speak a command',
  listenHint: 'Tap to speak',
  listenDescription: 'Opens Sayso and starts listening.',
  homeScreenDescription: 'Speak a command, or repeat a recent one.',
  repeat: 'Repeat',
  unnamed: 'No name',
  empty: 'Your commands will appear here.',
}
