export {
  findBestOffers,
  findCheapestOffers,
  findFastestOffers,
  getTotalDuration,
} from './bestOffers';
export { getOfferState, isLiveOffer, type OfferState } from './offerState';
export { translateExtra } from './translateExtra';
