import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DestinationIdeas } from '../../components/trips/DestinationIdeas';
import { EmptyState, type ButtonProps } from '../../components/ui';
import { useLatestTripRequest } from '../../store/hooks/useLatestTripRequest';

export function NoActiveRequests({
  action,
}: {
  action: ButtonProps;
}): ReactElement {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const variant = useLatestTripRequest() ? 'active' : 'first';

  return (
    <>
      <EmptyState
        icon="airplane-takeoff"
        title={t(`empty.${variant}.title`)}
        message={t(`empty.${variant}.message`)}
        action={action}
      />
      <DestinationIdeas
        onSelect={destination =>
          navigation.navigate('NewRequest', { prefill: { destination } })
        }
      />
    </>
  );
}
