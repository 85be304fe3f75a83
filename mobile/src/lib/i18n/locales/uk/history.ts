export const history = {
  today: 'Сьогодні',
  yesterday: 'Учора',
  actions: { call: 'Дзвінок', video: 'Відео', audio: 'Аудіо', message: 'Повідомлення' },
  repeatHint: 'Повторює цю команду',
  gestureHint: 'Торкніться, щоб повторити.\nЗмахніть ліворуч, щоб видалити.',
  edit: 'Змінити',
  done: 'Готово',
  delete: 'Видалити',
  deleteEntry: 'Видалити: {{name}}, {{time}}',
  deleted: 'Команду видалено',
  undo: 'Повернути',
  empty: {
    title: 'Поки що порожньо',
    body: 'Тут з’являться ваші команди.',
    action: 'Сказати команду',
  },
}
