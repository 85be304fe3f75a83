export const widgets = {
  listen: 'Сказати команду',
  listenHint: 'Говорити',
  listenDescription: 'Відкриває Sayso й одразу вмикає мікрофон.',
  homeScreenDescription: 'Скажіть нову команду або повторіть недавню.',
  repeat: 'Повторити',
  unnamed: 'Без імені',
  empty: 'Тут з’являться ваші команди.',
}
