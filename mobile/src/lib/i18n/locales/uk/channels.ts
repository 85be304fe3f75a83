export const channels = {
  phone: 'Телефон',
  facetime: 'FaceTime',
  messages: 'SMS',
  whatsapp: 'WhatsApp',
  telegram: 'Telegram',
  viber: 'Viber',
  signal: 'Signal',
  mail: 'Пошта',
}
