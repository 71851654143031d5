import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data';
import { TripFormSkeleton } from '../../components/tripForm/TripFormSkeleton';
import { Header, Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { useScreenActions } from '../../navigation/useScreenActions';
import { useGetTripRequestQuery } from '../../store/api/tripRequests.api';
import { NewRequestForm } from './NewRequestForm';

export function NewRequestScreen({
  navigation,
  route,
}: StackScreenProps<'NewRequest'>): ReactElement {
  const { t } = useTranslation('newRequest');
  const { replaceScreen } = useScreenActions();
  const { sourceRequestId, prefill } = route.params ?? {};
  const sourceQuery = useGetTripRequestQuery(sourceRequestId ?? skipToken);

  if (sourceRequestId && !sourceQuery.currentData) {
    return (
      <Screen>
        <Header title={t('title')} onClose={navigation.goBack} />
        <QueryView query={sourceQuery} skeleton={<TripFormSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen>
      <NewRequestForm
        sourceRequest={sourceQuery.currentData}
        prefill={prefill}
        onClose={navigation.goBack}
        onPosted={({ id }) => replaceScreen('RequestDetail', { requestId: id })}
      />
    </Screen>
  );
}
