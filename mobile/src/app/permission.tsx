export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen'
export { ContactsPermissionScreen as default } from '@/components/permission/contacts-permission-screen'
