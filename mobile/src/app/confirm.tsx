export { ConfirmScreen as default } from '@/components/confirm/confirm-screen'
export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen'
