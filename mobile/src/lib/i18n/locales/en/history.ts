export const history = {
  today: 'Today',
  yesterday: 'Yesterday',
  actions: { call: 'Call', video: 'Video', audio: 'Audio', message: 'Message' },
  repeatHint: 'Repeats this command',
  gestureHint: 'Tap to repeat. Swipe left to delete.',
  edit: 'Edit',
  done: 'Done',
  delete: 'Delete',
  deleteEntry: 'Delete: {{name}}, {{time}}',
  deleted: 'Command deleted',
  undo: 'Undo',
  empty: {
    title: 'No commands yet',
    body: 'Your commands will appear here.',
    action: 'Say a command',
  },
}
