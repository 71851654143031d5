import arAccount from './ar/account.json';
import arAgency from './ar/agency.json';
import arAuth from './ar/auth.json';
import arBookings from './ar/bookings.json';
import arChat from './ar/chat.json';
import arCommon from './ar/common.json';
import arCompare from './ar/compare.json';
import arComponents from './ar/components.json';
import arErrors from './ar/errors.json';
import arMarket from './ar/market.json';
import arMyOffers from './ar/myOffers.json';
import arNavigation from './ar/navigation.json';
import arNewRequest from './ar/newRequest.json';
import arNotifications from './ar/notifications.json';
import arOfferDetail from './ar/offerDetail.json';
import arOfferEditor from './ar/offerEditor.json';
import arOffers from './ar/offers.json';
import arPassports from './ar/passports.json';
import arPools from './ar/pools.json';
import arRequestDetail from './ar/requestDetail.json';
import arRequests from './ar/requests.json';
import arReviewer from './ar/reviewer.json';
import arTrip from './ar/trip.json';
import enAccount from './en/account.json';
import enAgency from './en/agency.json';
import enAuth from './en/auth.json';
import enBookings from './en/bookings.json';
import enChat from './en/chat.json';
import enCommon from './en/common.json';
import enCompare from './en/compare.json';
import enComponents from './en/components.json';
import enErrors from './en/errors.json';
import enMarket from './en/market.json';
import enMyOffers from './en/myOffers.json';
import enNavigation from './en/navigation.json';
import enNewRequest from './en/newRequest.json';
import enNotifications from './en/notifications.json';
import enOfferDetail from './en/offerDetail.json';
import enOfferEditor from './en/offerEditor.json';
import enOffers from './en/offers.json';
import enPassports from './en/passports.json';
import enPools from './en/pools.json';
import enRequestDetail from './en/requestDetail.json';
import enRequests from './en/requests.json';
import enReviewer from './en/reviewer.json';
import enTrip from './en/trip.json';

/** One namespace per feature. The English files define the key types. */
export const resources = {
  en: {
    account: enAccount,
    agency: enAgency,
    auth: enAuth,
    bookings: enBookings,
    chat: enChat,
    common: enCommon,
    compare: enCompare,
    components: enComponents,
    errors: enErrors,
    market: enMarket,
    myOffers: enMyOffers,
    navigation: enNavigation,
    newRequest: enNewRequest,
    notifications: enNotifications,
    offerDetail: enOfferDetail,
    offerEditor: enOfferEditor,
    offers: enOffers,
    passports: enPassports,
    pools: enPools,
    requestDetail: enRequestDetail,
    requests: enRequests,
    reviewer: enReviewer,
    trip: enTrip,
  },
  ar: {
    account: arAccount,
    agency: arAgency,
    auth: arAuth,
    bookings: arBookings,
    chat: arChat,
    common: arCommon,
    compare: arCompare,
    components: arComponents,
    errors: arErrors,
    market: arMarket,
    myOffers: arMyOffers,
    navigation: arNavigation,
    newRequest: arNewRequest,
    notifications: arNotifications,
    offerDetail: arOfferDetail,
    offerEditor: arOfferEditor,
    offers: arOffers,
    passports: arPassports,
    pools: arPools,
    requestDetail: arRequestDetail,
    requests: arRequests,
    reviewer: arReviewer,
    trip: arTrip,
  },
};
