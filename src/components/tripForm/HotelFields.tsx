import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StarsField } from '../pickers';
import { Divider, FieldError, Stepper } from '../ui';
import type { TripValues } from './tripValues';

export function HotelFields(): ReactElement {
  const { t } = useTranslation('newRequest');
  const { control } = useFormContext<TripValues>();
  const hotelStars = useController({ control, name: 'hotelStars' });
  const rooms = useController({ control, name: 'rooms' });
  const [adults, children] = useWatch({
    control,
    name: ['adults', 'children'],
  });

  return (
    <View>
      <StarsField
        label={t('hotel.stars')}
        value={hotelStars.field.value}
        onChange={hotelStars.field.onChange}
        error={hotelStars.fieldState.error?.message}
      />
      <Divider />
      <Stepper
        label={t('hotel.rooms')}
        description={t('hotel.roomsDescription')}
        value={rooms.field.value}
        min={1}
        max={adults + children}
        onChange={rooms.field.onChange}
      />
      <FieldError message={rooms.fieldState.error?.message} />
    </View>
  );
}
