import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepHeader, StepProgress } from '../../components/ui';
import { getPassportErrors } from '../../libs/passports';
import type { Offer, TripRequest } from '../../types/api.generated';
import { ConfirmationStep } from './ConfirmationStep';
import { PassportStep } from './PassportStep';
import type { Selection } from './useSelection';
import { useTravellers, type Traveller } from './useTravellers';

interface SelectionStepsProps {
  tripRequest: TripRequest;
  offer: Offer;
  selection: Selection;
  onClose: () => void;
}

/** Returns the first step from `startIndex` without a valid passport, or else the confirmation. */
function findIncompleteStep(
  travellers: Traveller[],
  startIndex: number,
): number {
  const traveller = travellers
    .slice(startIndex)
    .find(({ passport }) => !passport);
  return traveller?.index ?? travellers.length;
}

/** One step for each traveller's passport, then the confirmation. */
export function SelectionSteps({
  tripRequest,
  offer,
  selection,
  onClose,
}: SelectionStepsProps): ReactElement {
  const { t } = useTranslation('passports');
  const travellers = useTravellers(tripRequest, offer);
  const [acceptedOffer, setAcceptedOffer] = useState(offer);
  const [stepIndex, setStepIndex] = useState(() =>
    findIncompleteStep(travellers, 0),
  );
  const traveller = travellers[stepIndex];

  function goToNextStep(): void {
    selection.clearError();
    setStepIndex(findIncompleteStep(travellers, stepIndex + 1));
  }

  function acceptChanges(): void {
    selection.clearError();
    setAcceptedOffer(offer);
  }

  async function confirmSelection(): Promise<void> {
    const { error } = await selection.submit({
      expectedVersion: acceptedOffer.version,
      passports: travellers.flatMap(({ passport }) => passport ?? []),
    });
    const refusedTraveller = travellers.find(
      ({ index }) => getPassportErrors(error, index).length > 0,
    );
    if (refusedTraveller) {
      setStepIndex(refusedTraveller.index);
    }
  }

  const progress = (
    <StepProgress
      stepNumber={stepIndex + 1}
      stepCount={travellers.length + 1}
    />
  );

  return (
    <>
      <StepHeader
        title={t('selection.title')}
        isFirstStep={stepIndex === 0}
        onPreviousStep={() => setStepIndex(stepIndex - 1)}
        onClose={onClose}
      />
      {traveller ? (
        <PassportStep
          key={stepIndex}
          progress={progress}
          requestId={tripRequest.id}
          offer={offer}
          traveller={traveller}
          serverError={selection.error}
          onNext={goToNextStep}
        />
      ) : (
        <ConfirmationStep
          progress={progress}
          offer={offer}
          acceptedOffer={acceptedOffer}
          travellers={travellers}
          selection={selection}
          onEditTraveller={setStepIndex}
          onAcceptChanges={acceptChanges}
          onConfirm={confirmSelection}
        />
      )}
    </>
  );
}
