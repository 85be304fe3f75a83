export const plans = {
  title: 'Plans',
  tiers: { free: 'Free', medium: 'Medium', master: 'Master' },
  currentPlan: 'Your plan',
  loadingPrice: 'Getting the price',
  periods: { month: 'a month', year: 'a year' },
  features: {
    limit_one: '{{count}} command a day',
    limit_other: '{{count}} commands a day',
    unlimited: 'Unlimited commands',
    withAds: '{{dailyLimit}}, with ads',
    rewards: 'Up to {{rewardCount}} more for watching ads',
    noAds: 'No ads',
  },
  purchase: 'Get {{tier}}',
  restore: 'Restore purchases',
  renewalTerms: 'Renews until you cancel it in the store.',
  unavailable: 'Purchases aren’t available in this version of Sayso.',
  pricesFailed: 'Couldn’t get prices from the store. Check your connection.',
  purchaseFailed:
    'The purchase didn’t go through. Check your connection and payment method, then try again.',
  purchasePending: 'Waiting for the payment to be approved. Your plan starts as soon as it is.',
  success: {
    title: 'You’re on {{tier}}',
    body: '{{dailyLimit}}, starting now. Thank you for supporting Sayso.',
    done: 'Done',
  },
}
