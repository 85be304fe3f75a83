export const history = {
  today: 'Сьогодні',
  yesterday: 'Учора',
  actions: { call: 'Дзвінок', video: 'Відео', audio: 'Аудіо', message: 'Повідомлення' },
  repeatHint: 'Повторює цю команду',
  edit: 'Змінити',
  done: 'Готово',
  delete: 'Видалити',
  deleteEntry: 'Видалити: {{name}}, {{time}}',
  deleted: 'Команду видалено',
  undo: 'Повернути',
  empty: {
    title: 'Тут з’являться ваші команди.',
    body: 'Торкніться команди, щоб повторити її, або змахніть, щоб видалити.',
    action: 'Сказати команду',
  },
}
