export const history = {
  today: 'Today',
  yesterday: 'Yesterday',
  actions: { call: 'Call', video: 'Video', audio: 'Audio', message: 'Message' },
  repeatHint: 'Repeats this command',
  edit: 'Edit',
  done: 'Done',
  delete: 'Delete',
  deleteEntry: 'Delete: {{name}}, {{time}}',
  deleted: 'Command deleted',
  undo: 'Undo',
  empty: {
    title: 'Your commands will appear here.',
    body: 'Tap one to repeat it, or swipe to delete it.',
    action: 'Say a command',
  },
}
