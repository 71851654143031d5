import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WithdrawOfferButton } from '../../components/market';
import { FormScrollView, Notice } from '../../components/ui';
import type { MarketItemDetail } from '../../types/api.generated';
import { FlightsSection } from './flights/FlightsSection';
import { OfferActions } from './OfferActions';
import { PoolMembers } from './PoolMembers';
import { BaggageSection } from './terms/BaggageSection';
import { ConditionsSection } from './terms/ConditionsSection';
import { ExtrasSection } from './terms/ExtrasSection';
import { HotelSection } from './terms/HotelSection';
import { PriceSection } from './terms/PriceSection';
import { ValiditySection } from './terms/ValiditySection';
import { TravellerBrief } from './TravellerBrief';
import { useOfferForm } from './useOfferForm';

interface OfferFormProps {
  detail: MarketItemDetail;
  onDone: () => void;
}

export function OfferForm({ detail, onDone }: OfferFormProps): ReactElement {
  const { t } = useTranslation('offerEditor');
  const { form, isDraftRestored, discardDraft, resetForm } =
    useOfferForm(detail);
  const { item, liveOffer } = detail;

  function handleDone(): void {
    discardDraft();
    onDone();
  }

  return (
    <FormProvider {...form}>
      <FormScrollView
        submitCount={form.formState.submitCount}
        footer={
          <OfferActions form={form} detail={detail} onSent={handleDone} />
        }
      >
        {isDraftRestored && (
          <Notice
            tone="info"
            icon="file-restore-outline"
            message={t('draft.restored')}
            action={{ label: t('draft.discard'), onPress: resetForm }}
          />
        )}
        {item.pool ? (
          <PoolMembers members={detail.members} />
        ) : (
          <TravellerBrief detail={detail} />
        )}
        <FlightsSection detail={detail} />
        {item.tripType === 'flights_hotel' && <HotelSection />}
        <PriceSection item={item} />
        <BaggageSection canReuseTerms={!liveOffer} />
        <ConditionsSection />
        <ExtrasSection name="inclusions" />
        <ExtrasSection name="exclusions" />
        <ValiditySection windowEndsAt={item.windowEndsAt} />
        {liveOffer && (
          <WithdrawOfferButton
            offerId={liveOffer.id}
            onWithdrawn={handleDone}
          />
        )}
      </FormScrollView>
    </FormProvider>
  );
}
