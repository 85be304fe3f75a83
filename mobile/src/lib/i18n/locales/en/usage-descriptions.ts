/** The texts of the iOS permission dialogs, by Info.plist key. Only the app config reads them. */
export const usageDescriptions = {
  NSMicrophoneUsageDescription:
    'Sayso uses the microphone to hear commands such as “Call Mom”, only while the orb is on.',
  NSSpeechRecognitionUsageDescription:
    'Sayso turns your command into text. Its server gets the words, never the sound.',
  NSContactsUsageDescription:
    'Sayso finds the person you name in your contacts. They stay on your phone and are never uploaded.',
}
