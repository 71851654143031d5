import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data';
import { PassportFormSkeleton } from '../../components/passports';
import { Header, Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { useLiveOffer } from '../../store/hooks/useLiveTripRequest';
import { SelectionSteps } from './SelectionSteps';
import { UnavailableOffer } from './UnavailableOffer';
import { useSelection } from './useSelection';

export function SelectOfferScreen({
  navigation,
  route,
}: StackScreenProps<'SelectOffer'>): ReactElement {
  const { t } = useTranslation('passports');
  const { requestId, offerId } = route.params;
  const query = useLiveOffer(requestId, offerId);
  const data = query.currentData;
  const isSelected = data?.offer.status === 'selected';
  const selection = useSelection(
    route.params,
    isSelected ? data.tripRequest.bookingId : undefined,
  );

  if (data && (isSelected || data.offer.allowedActions.includes('select'))) {
    return (
      <Screen>
        <SelectionSteps
          {...data}
          selection={selection}
          onClose={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <Screen edges={['top', 'bottom']}>
      <Header title={t('selection.title')} onClose={navigation.goBack} />
      <QueryView query={query} skeleton={<PassportFormSkeleton />}>
        {({ tripRequest, offer }) => (
          <UnavailableOffer
            tripRequest={tripRequest}
            offer={offer}
            onShowRequest={() =>
              navigation.popTo('RequestDetail', { requestId })
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
