import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferSummaryCard } from '../../components/bookings';
import { SubmitButton } from '../../components/data';
import {
  Button,
  Card,
  FormScrollView,
  Notice,
  StepTitle,
} from '../../components/ui';
import { useErrorMessages } from '../../libs/errors';
import type { Offer } from '../../types/api.generated';
import { ChangedOfferNotice } from './ChangedOfferNotice';
import { OfferPriceRow } from './OfferPriceRow';
import { TravellerRow } from './TravellerRow';
import type { Selection } from './useSelection';
import type { Traveller } from './useTravellers';

interface ConfirmationStepProps {
  progress: ReactElement;
  offer: Offer;
  /** The version of `offer` that the traveller agreed to. */
  acceptedOffer: Offer;
  travellers: Traveller[];
  selection: Selection;
  onEditTraveller: (travellerIndex: number) => void;
  onAcceptChanges: () => void;
  onConfirm: () => void;
}

export function ConfirmationStep({
  progress,
  offer,
  acceptedOffer,
  travellers,
  selection,
  onEditTraveller,
  onAcceptChanges,
  onConfirm,
}: ConfirmationStepProps): ReactElement {
  const { t } = useTranslation('passports');
  const { getErrorMessage } = useErrorMessages();
  const hasChanged = offer.version !== acceptedOffer.version;

  const footer = hasChanged ? (
    <Button
      variant="outline"
      label={t('changed.accept')}
      onPress={onAcceptChanges}
    />
  ) : (
    <>
      {selection.error !== undefined && (
        <Notice tone="danger" message={getErrorMessage(selection.error)} />
      )}
      <SubmitButton
        label={t('confirmation.confirm')}
        icon="shield-check-outline"
        isLoading={selection.isSubmitting}
        isDisabled={travellers.some(({ passport }) => !passport)}
        onPress={onConfirm}
      />
    </>
  );

  return (
    // The key scrolls back to the top when a revision arrives, which reveals its notice.
    <FormScrollView key={offer.version} footer={footer}>
      {progress}
      <StepTitle
        stepNumber={travellers.length + 1}
        title={t('confirmation.title')}
      />
      {hasChanged && (
        <ChangedOfferNotice offer={offer} acceptedOffer={acceptedOffer} />
      )}
      <Notice
        tone="info"
        icon="shield-lock-outline"
        title={t('confirmation.sharingTitle', { agency: offer.agencyName })}
        message={t('confirmation.sharingMessage')}
      />
      <OfferSummaryCard
        offer={offer}
        header={<OfferPriceRow offer={offer} />}
      />
      <Card>
        {travellers.map(traveller => (
          <TravellerRow
            key={traveller.index}
            traveller={traveller}
            onEdit={() => onEditTraveller(traveller.index)}
          />
        ))}
      </Card>

      <Notice icon="bank-outline" message={t('confirmation.payment')} />
    </FormScrollView>
  );
}
