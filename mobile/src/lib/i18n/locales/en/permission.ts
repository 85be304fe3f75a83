export const permission = {
  openSettings: 'Open Settings',
  'microphone-denied': {
    title: 'Sayso needs to hear you',
    body: 'Allow the microphone and speech recognition. Sayso listens only while the orb is on, and its server gets the words, never the sound.',
  },
  'speech-denied': {
    title: 'Allow speech recognition',
    body: 'Your phone’s speech recognition turns your voice into words, and may send the sound to Apple to do it. Sayso’s server gets only the words.',
  },
  restricted: {
    title: 'Speech recognition is restricted',
    body: 'Screen Time or a work profile has turned it off on this phone. Lift the restriction, or ask whoever manages the phone.',
  },
  'contacts-denied': {
    title: 'Sayso needs your contacts',
    body: 'Allow contacts so that Sayso can find the person you name. They stay on your phone and are never uploaded.',
  },
}
