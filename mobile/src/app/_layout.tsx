export { RootNavigator as default } from '@/components/navigation/root-navigator'

// Keeps the tabs under a modal that a link opened directly, so that the modal can be dismissed.
export const unstable_settings = { anchor: '(tabs)' }
