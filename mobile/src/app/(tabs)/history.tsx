export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen'
export { HistoryScreen as default } from '@/components/history/history-screen'
