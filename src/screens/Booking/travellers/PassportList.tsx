import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryView, RefetchErrorNotice } from '../../../components/data';
import { Skeleton } from '../../../components/ui';
import { getLastFlightDate } from '../../../libs/passports';
import { radius } from '../../../libs/theme';
import { useGetPassportsQuery } from '../../../store/api/passports.api';
import type { Booking } from '../../../types/api.generated';
import { PassportCard } from './PassportCard';

export function PassportList({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const query = useGetPassportsQuery(booking.id);
  const canCorrect = booking.allowedActions.includes('correct_passports');

  function openCorrection(travellerIndex: number): void {
    navigation.navigate('CorrectPassport', {
      bookingId: booking.id,
      travellerIndex,
    });
  }

  return (
    <>
      <RefetchErrorNotice query={query} />
      <QueryView
        query={query}
        skeleton={<Skeleton height={280} borderRadius={radius.card} />}
      >
        {passports =>
          passports.map((passport, index) => (
            <PassportCard
              key={passport.id}
              passport={passport}
              lastFlightDate={getLastFlightDate(booking.offerSnapshot)}
              onCorrect={canCorrect ? () => openCorrection(index) : undefined}
            />
          ))
        }
      </QueryView>
    </>
  );
}
