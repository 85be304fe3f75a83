export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen'
export { SpeakScreen as default } from '@/components/speak/speak-screen'
