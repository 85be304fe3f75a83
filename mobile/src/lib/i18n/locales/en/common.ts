export const common = {
  appName: 'Sayso',
  cancel: 'Cancel',
  close: 'Close',
  quoted: '“{{text}}”',
  tryAgain: 'Try again',
  tabs: { speak: 'Speak', history: 'History', settings: 'Settings' },
  crash: {
    title: 'Something went wrong',
    body: 'Your unfinished command and your history are safe.',
    action: 'Back to Speak',
  },
}
