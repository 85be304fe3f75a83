export const common = {
  appName: 'Sayso',
  cancel: 'Скасувати',
  close: 'Закрити',
  quoted: '«{{text}}»',
  tryAgain: 'Спробувати ще раз',
  tabs: { speak: 'Говорити', history: 'Історія', settings: 'Параметри' },
  crash: {
    title: 'Щось пішло не так',
    body: 'Незавершену команду та історію збережено.',
    action: 'На головний екран',
  },
}
