export { OfferSummaryCard } from './OfferSummaryCard';
export { useOtherPartyName, usePartyRole, type PartyRole } from './useParties';
