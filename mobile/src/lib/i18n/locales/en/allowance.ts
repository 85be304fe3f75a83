export const allowance = {
  remaining: '{{remainingCount}} left',
  noneRemaining: '0 left',
  unlimited: 'Unlimited',
  outOfCommands: 'Out of commands',
  resetAtMidnight_one: 'You get {{count}} more at midnight.',
  resetAtMidnight_other: 'You get {{count}} more at midnight.',
  watchAd: 'Watch an ad (+1)',
  viewPlans: 'View Plans',
}
