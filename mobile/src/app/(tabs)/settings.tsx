export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen'
export { SettingsScreen as default } from '@/components/settings/settings-screen'
