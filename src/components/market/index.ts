export { BookingButtons } from './BookingButtons';
export { DeadlineBadge } from './DeadlineBadge';
export { MarketItemBanner } from './MarketItemBanner';
export { MarketItemCardSkeleton } from './MarketItemCardSkeleton';
export { MarketItemHeading } from './MarketItemHeading';
export { getOfferOutcome, OUTCOME_STYLES } from './offerOutcome';
export { OfferScreenSkeleton } from './OfferScreenSkeleton';
export { WithdrawOfferButton } from './WithdrawOfferButton';
