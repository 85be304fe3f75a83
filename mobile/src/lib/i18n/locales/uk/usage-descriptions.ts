export const usageDescriptions = {
  NSMicrophoneUsageDescription:
    'Мікрофон потрібен, щоб чути команди на зразок «Подзвони мамі». Sayso слухає, лише коли ви його вмикаєте.',
  NSSpeechRecognitionUsageDescription:
    'Sayso перетворює вашу команду на текст. На його сервер потрапляє тільки текст, без звуку.',
  NSContactsUsageDescription:
    'Sayso шукає в контактах людину, яку ви називаєте. Контакти залишаються на телефоні й нікуди не надсилаються.',
}
