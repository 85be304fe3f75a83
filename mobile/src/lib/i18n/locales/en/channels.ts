export const channels = {
  phone: 'Phone',
  facetime: 'FaceTime',
  messages: 'Messages',
  whatsapp: 'WhatsApp',
  telegram: 'Telegram',
  viber: 'Viber',
  signal: 'Signal',
  mail: 'Mail',
}
