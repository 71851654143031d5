import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data';
import { PassportFormSkeleton } from '../../components/passports';
import { Header, Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetBookingQuery } from '../../store/api/bookings.api';
import { useGetPassportsQuery } from '../../store/api/passports.api';
import { CorrectionForm } from './CorrectionForm';

export function CorrectPassportScreen({
  navigation,
  route,
}: StackScreenProps<'CorrectPassport'>): ReactElement {
  const { t } = useTranslation('passports');
  const { bookingId, travellerIndex } = route.params;
  const bookingQuery = useGetBookingQuery(bookingId);
  const passportsQuery = useGetPassportsQuery(bookingId);

  return (
    <Screen>
      <Header title={t('correction.title')} onClose={navigation.goBack} />
      <QueryView query={bookingQuery} skeleton={<PassportFormSkeleton />}>
        {booking => (
          <QueryView query={passportsQuery} skeleton={<PassportFormSkeleton />}>
            {records => (
              <CorrectionForm
                booking={booking}
                records={records}
                travellerIndex={travellerIndex}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
