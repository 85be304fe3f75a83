export const notices = {
  transcriptLimitReached: 'Listening stopped: one command can hold up to 10,000 characters.',
  storageReadFailed: 'Some saved data couldn’t be read. The rest is safe.',
  storageWriteFailed:
    'Couldn’t save. Free up space on your phone, or changes will be lost when Sayso closes.',
  adUnavailable: 'No ad is available right now. Try again later.',
  adClosedEarly: 'Watch the ad to its end to get a command.',
  repeatNotFound: 'That command is no longer in History.',
  historyCleared: 'History cleared',
  purchasesRestored: 'Your plan is restored.',
  nothingToRestore: 'This store account has no active subscription.',
  restoreFailed: 'Couldn’t reach the store. Check your connection and try again.',
  rewardGranted: 'You have one more command today.',
}
