import { describeAdsContract } from '@sayso/mobile/test/contracts/ads-contract'
import { describeBillingContract } from '@sayso/mobile/test/contracts/billing-contract'
import { describePushContract } from '@sayso/mobile/test/contracts/push-contract'
import { createElement } from 'react'
import { adControls, createFakeAds, openAdStore } from '../../stand-ins/ads'
import { billingControls, fakeBilling } from '../../stand-ins/billing'
import { deliverPushMessage, fakePush } from '../../stand-ins/push'

describeBillingContract(() => {
  billingControls.setState({ ...billingControls.getInitialState(), delayMs: 0 })
  return {
    billing: fakeBilling,
    cancelNextPurchase: () => billingControls.setState({ purchaseStatus: 'cancelled' }),
    expireSubscription: () => billingControls.setState({ subscription: 'expired' }),
    disconnectStore: () => billingControls.setState({ connection: 'unreachable' }),
  }
})

describeAdsContract(() => {
  adControls.setState(adControls.getInitialState())
  return {
    ads: createFakeAds(createElement('Banner')),
    completeAd: () => openAdStore.getState().ad.closeAd('completed'),
    closeAd: () => openAdStore.getState().ad.closeAd('closed'),
    makeAdsUnavailable: () => adControls.setState({ availability: 'unavailable' }),
  }
})

describePushContract(() => ({ push: fakePush, deliverMessage: deliverPushMessage }))
