export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen'
export { PlansScreen as default } from '@/components/plans/plans-screen'
