export const settings = {
  language: 'Language',
  defaultMessenger: 'Default messenger',
  autoRun: {
    label: 'Auto-run calls',
    description:
      'After 3 seconds, when the match is sure. Your phone may still ask before it dials.',
  },
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  plan: 'Plan',
  privacy: 'Privacy',
  privacyNote: 'Your contacts and history stay on this phone.',
  clearHistory: {
    label: 'Clear history',
    title: 'Clear history?',
    body_one: '{{count}} command will be deleted from History and the widget. You can’t undo this.',
    body_other:
      '{{count}} commands will be deleted from History and the widget. You can’t undo this.',
    confirm: 'Clear',
  },
}
