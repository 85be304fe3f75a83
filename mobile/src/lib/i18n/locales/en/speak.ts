export const speak = {
  prompt: 'Who do you want to reach?',
  examples: {
    call: 'Call Mom',
    tell: 'Tell Anna that I love her',
    ask: 'Ask Dad on Viber if he’s home',
  },
  continue: 'Continue',
  typeInstead: 'Type instead',
  typing: {
    label: 'Your command',
    tooLong:
      'Too long: {{length, number}} of {{limit, number}} characters. Shorten it to continue.',
  },
  restore: { title: 'Restore unfinished command?', restore: 'Restore', discard: 'Discard' },
  orb: {
    label: 'Microphone',
    hints: {
      idle: 'Starts listening. Activate it again when you’re done.',
      disabled: 'You’re out of commands until midnight.',
      processing: 'Working out your command.',
      error: 'Tries again.',
    },
  },
  captions: {
    idle: { title: 'Tap to speak', hint: 'or hold and talk' },
    holdHint: { title: 'Tap to speak', hint: 'Hold while you talk, or just tap' },
    limit: { title: 'Back at midnight', hint: 'No commands left today' },
    restored: { title: 'Tap to say more', hint: 'or continue with these words' },
    starting: { title: 'One moment', hint: 'Turning the microphone on' },
    pressed: { title: 'Listening', hint: 'Go ahead' },
    tapped: { title: 'Listening', hint: 'Tap when you’re done' },
    held: { title: 'Listening', hint: 'Release to finish' },
    processing: { title: 'Working it out', hint: 'Just a moment' },
    'nothing-heard': { title: 'Didn’t hear anything', hint: 'Tap and speak a little closer' },
    'not-a-command': { title: 'That isn’t a call or a message', hint: 'Tap and try “Call Mom”' },
    'microphone-unavailable': {
      title: 'The microphone is in use',
      hint: 'End the call or recording, then tap',
    },
    'language-unavailable': {
      title: 'English isn’t available',
      hint: 'Add it to your phone’s dictation',
    },
    network: { title: 'Recognition needs a connection', hint: 'Go online, then tap to try again' },
    'service-unavailable': {
      title: 'Recognition isn’t available',
      hint: 'Check dictation and your connection',
    },
    'permission-denied': {
      title: 'The microphone isn’t allowed',
      hint: 'Allow it in Settings, then tap',
    },
    failed: { title: 'Speech recognition failed', hint: 'Tap to try again' },
  },
}
