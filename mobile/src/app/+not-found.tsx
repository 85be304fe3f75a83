import { router, useFocusEffect } from 'expo-router'

export default function NotFoundRedirect(): null {
  useFocusEffect(returnToSpeak)
  return null
}

// The tabs are already mounted below this route, so `Redirect` would mount a second copy of them.
function returnToSpeak(): void {
  router.dismissTo('/')
}
